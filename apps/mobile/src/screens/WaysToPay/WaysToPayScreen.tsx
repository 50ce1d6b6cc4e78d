import { MAX_WAYS_TO_PAY } from '@direct-sales/contract';
import { payTargetOf, type PayTarget, type WayToPay } from '@direct-sales/domain';
import { Button, EmptyState, IconButton, ListRow, Notice } from '@direct-sales/ui-kit';
import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { useShowError, useUser } from '../../store';
import { useRemoveSetting } from '../Settings/use-remove-setting';
import { WaySheet } from './components/WaySheet';

function describeTarget({ url, hasAmount, hasNote }: PayTarget): string {
  if (!url) return 'Shown ready to copy';
  if (!hasAmount) return 'A button that opens it';
  return hasNote ? 'Amount and number filled in' : 'Amount filled in';
}

export function WaysToPayScreen(): ReactElement {
  const { waysToPay } = useUser();
  const showError = useShowError();
  const { remove, busy } = useRemoveSetting('waysToPay');
  const [editing, setEditing] = useState<WayToPay | 'new'>();
  const add = { icon: 'plus', label: 'Add a way', onPress: () => setEditing('new') } as const;

  return (
    <Screen
      title="Ways to be paid"
      body="scroll"
      actions={waysToPay.length > 0 && waysToPay.length < MAX_WAYS_TO_PAY ? [add] : []}
    >
      {waysToPay.length === 0 ? (
        <EmptyState
          icon="qrcode"
          title="Get paid by Venmo, PayPal or Zelle"
          message="Each way that you add is a button on your invoices and orders, and a QR code when you take payment."
          action={add}
        />
      ) : (
        <Notice banner message="The money goes straight to you. Your customer taps “I’ve paid”, and you record it." />
      )}
      {waysToPay.map((way, index) => {
        const target = payTargetOf(way, 100, 'Test');
        const { url, name } = target;
        return (
          <ListRow
            key={index}
            icon="cash-fast"
            title={name}
            subtitle={way.address}
            badges={[{ label: describeTarget(target) }]}
            onPress={() => setEditing(way)}
            trailing={
              <>
                {url && (
                  <Button
                    compact
                    variant="text"
                    label="Try it"
                    accessibilityLabel={`Try it: ${name}`}
                    onPress={() => void openURL(url).catch(showError)}
                  />
                )}
                <IconButton
                  icon="trash-can-outline"
                  tone="neutral"
                  label={`Remove ${name}`}
                  disabled={busy}
                  onPress={() => remove(way, `${way.name} removed`)}
                />
              </>
            }
          />
        );
      })}
      {editing && <WaySheet way={editing === 'new' ? undefined : editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
