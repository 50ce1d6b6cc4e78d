import { formatMoney } from '@direct-sales/domain';
import { Button, hasLargeText, IconButton, Inline, Stack, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector, useIsOffline, useUser } from '../../../store';
import type { Handed } from '../../../store/till';

const APPS_SHOWN = 2;

/** The apps that she was last paid with, then her ways to be paid, and at first Venmo. In name order, so that each keeps its place. */
function appsToOffer(used: string[], ways: string[]): string[] {
  const names = [...used, ...ways, ...(used.length > 0 ? [] : ['Venmo'])].filter(
    (name) => !/^(cash|check)$/i.test(name),
  );
  const distinct = names.filter(
    (name, index) => names.findIndex((each) => each.toLowerCase() === name.toLowerCase()) === index,
  );
  return distinct.slice(0, hasLargeText() ? 1 : APPS_SHOWN).sort();
}

interface Props {
  totalCents: number;
  disabled: boolean;
  /** Why they are disabled, where that is not plain. */
  reason: string | null;
  onSell: (handed: Handed[]) => void;
  onSplit: () => void;
}

/** One tap for each tender that she uses. They are there before the cart is, so that none appears under her thumb. */
export function QuickTenders({ totalCents, disabled, reason, onSell, onSplit }: Props): ReactElement {
  const offline = useIsOffline();
  const used = useAppSelector(({ till }) => till.apps);
  const ways = useUser().waysToPay.map(({ name }) => name);
  const tenders: Pick<Handed, 'method' | 'label'>[] = [
    { method: 'cash', label: null },
    ...appsToOffer(used, ways).map((label) => ({ method: 'other', label }) as const),
  ];
  const lead = offline ? 'No payment is taken offline. Mark as ready:' : 'Paid exactly? One tap records it:';

  return (
    <Stack gap="xs">
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3}>
        {reason ?? lead}
      </Text>
      <Inline wrap>
        {tenders.map((tender) => (
          <Button
            key={tender.label ?? ''}
            compact
            variant="outlined"
            style={styles.tender}
            label={tender.label ?? 'Cash'}
            accessibilityLabel={`${tender.label ?? 'Cash'}, exactly ${formatMoney(totalCents)}`}
            disabled={disabled}
            onPress={() => onSell(totalCents > 0 ? [{ ...tender, amountCents: totalCents, changeCents: 0 }] : [])}
          />
        ))}
        <IconButton icon="calculator" label="Split it, or give change" disabled={disabled} onPress={onSplit} />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({ tender: { flexGrow: 1 } });
