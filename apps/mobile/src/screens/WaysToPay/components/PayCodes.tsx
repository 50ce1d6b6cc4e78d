import type { PaymentInput } from '@direct-sales/contract';
import {
  formatMoney,
  payableCents,
  paymentNoteOf,
  payTargetOf,
  tenderObstacle,
  type Order,
} from '@direct-sales/domain';
import { Button, Card, Chip, Inline, ListRow, Sheet, Text } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { isUnstored } from '../../../components/order-words';
import { useAppNavigation } from '../../../navigation/hooks';
import { useUser } from '../../../store';

interface Props {
  order: Order;
  disabled: boolean;
  onRecord: (input: PaymentInput) => void;
}

/** Her ways to be paid as QR codes for a customer's camera, made out for what is left to pay. */
export function PayCodes({ order, disabled, onRecord }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const user = useUser();
  const { waysToPay } = user;
  const [shown, setShown] = useState<number>();
  const way = shown === undefined ? undefined : waysToPay[shown];
  const amountCents = payableCents(order);
  // A code names the order's number, and asks for money that only a stored order can take.
  const target = way && !isUnstored(order) && payTargetOf(way, amountCents, paymentNoteOf(order));
  const names = waysToPay.map(({ name }) => name).join(', ');
  const close = (): void => setShown(undefined);

  function record(label: string): void {
    close();
    onRecord({ method: 'other', label, amountCents });
  }

  if (order.kind !== 'customer' || amountCents === 0 || tenderObstacle(order, 'other', user)) return null;
  return (
    <Card flush>
      <ListRow
        chevron
        icon="qrcode"
        iconTone="primary"
        title="Show a QR code"
        subtitle={way && !target ? 'Waiting for the order’s number' : names || 'Add a way to be paid first'}
        onPress={() => (waysToPay.length > 0 ? setShown(0) : navigation.navigate('WaysToPay'))}
      />
      {target && (
        <Sheet visible title={`Pay ${formatMoney(amountCents)} with ${target.name}`} onClose={close}>
          {waysToPay.length > 1 && (
            <Inline wrap gap="xs">
              {waysToPay.map(({ name }, index) => (
                <Chip key={index} label={name} selected={index === shown} onPress={() => setShown(index)} />
              ))}
            </Inline>
          )}
          <View role="img" aria-label={`QR code for ${target.name}`} style={styles.code}>
            <QRCode value={target.url ?? target.address} size={240} quietZone={16} />
          </View>
          <Text selectable variant="strong" align="center">
            {target.address}
          </Text>
          {!target.hasAmount && (
            <Text variant="caption" tone="secondary" align="center">
              {target.url
                ? 'Your customer types the amount.'
                : `The code holds this address, to copy into ${target.name}.`}
            </Text>
          )}
          <Button
            label={`Record ${formatMoney(amountCents)} by ${target.name}`}
            disabled={disabled}
            onPress={() => record(target.name)}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ code: { alignSelf: 'center' } });
