import { countOf, describeItemsLeft, formatMoney } from '@direct-sales/domain';
import { ListRow, TotalsFooter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ContactPicker, PagedList, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages, useRead } from '../../store';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const balances = usePages('listCreditBalances');
  const { data: totals } = useRead('getCreditTotals');
  const [picking, setPicking] = useState(false);
  const open = ({ id }: { id: string }): void => void navigation.push('CreditLedger', { contactId: id });
  const give = { icon: 'plus', label: 'Give credit', onPress: () => setPicking(true) } as const;
  const beside = totals && [
    totals.halfPriceItems > 0 && `and ${countOf(totals.halfPriceItems, 'half-price item')}`,
    totals.overdrawnCents > 0 && `${formatMoney(totals.overdrawnCents)} overdrawn`,
  ];

  return (
    <Screen
      title="Credit outstanding"
      body="plain"
      actions={[{ ...give, label: 'Choose a contact' }]}
      footer={
        totals && (
          <TotalsFooter
            label="Hosts can spend"
            value={formatMoney(totals.outstandingCents)}
            caption={beside?.filter(Boolean).join(' · ')}
          />
        )
      }
    >
      <PagedList
        pages={balances}
        keyOf={(host) => host.id}
        renderItem={(host) => (
          <ListRow
            icon="gift"
            title={host.name}
            subtitle={describeItemsLeft(host.halfPriceItems)}
            figure={formatMoney(host.balanceCents)}
            figureTone={host.balanceCents < 0 ? 'danger' : undefined}
            caption={host.balanceCents < 0 ? 'overdrawn' : null}
            onPress={() => open(host)}
          />
        )}
        empty={{
          icon: 'gift-outline',
          title: 'No credit outstanding',
          message: 'Hosts earn credit when you complete their party. You can also give it by hand.',
          action: give,
        }}
      />
      <ContactPicker visible={picking} onPick={open} onClose={() => setPicking(false)} />
    </Screen>
  );
}
