import type { Giveaway } from '@direct-sales/contract';
import { Button, ListRow, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWrite } from '../../../store';
import type { PartyBoard } from '../use-party-board';
import { GIVEAWAYS } from './Giveaway';
import type { BoardView } from './view';

function GivenRow({ given, partyId }: { given: Giveaway; partyId: string }): ReactElement {
  const toast = useToast();
  const move = useWrite('addStockMove');
  const { productId, name, cause, contactId, contactName, qty } = given;
  const putBack = (): void =>
    move.run({ body: { kind: 'adjust', productId, delta: 1, cause, contactId, partyId } }, () =>
      toast(`1 × ${name} is back in stock.`),
    );

  return (
    <ListRow
      icon="gift-open"
      title={name}
      subtitle={contactName && `For ${contactName}`}
      figure={`× ${qty}`}
      trailing={
        <Button
          compact
          variant="outlined"
          label="Put 1 back"
          accessibilityLabel={`Put 1 ${name} back`}
          loading={move.busy}
          onPress={putBack}
        />
      }
    />
  );
}

export function useGivenView({ party }: PartyBoard): BoardView {
  return {
    rows: party.giveaways.map((given) => {
      const key = `${given.cause} ${given.productId} ${given.contactId}`;
      const section = `${GIVEAWAYS.find(({ value }) => value === given.cause)?.label ?? 'Other item'}s`;
      return { key, section, render: () => <GivenRow key={key} given={given} partyId={party.id} /> };
    }),
    empty: { title: 'Nothing given', message: 'Choose “Prize or sample” in the menu to take one from stock.' },
  };
}
