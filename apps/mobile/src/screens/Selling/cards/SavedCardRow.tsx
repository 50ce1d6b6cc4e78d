import type { SavedCard } from '@direct-sales/contract';
import { IconButton, ListRow, useConfirm } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWrite } from '../../../store';

export function cardName({ brand, last4 }: SavedCard): string {
  return `${brand} ${last4}`;
}

export function SavedCardRow({
  card,
  ...row
}: {
  card: SavedCard;
  disabled?: boolean;
  onPress?: () => void;
}): ReactElement {
  const confirm = useConfirm();
  const removeCard = useWrite('removeCard');
  const name = cardName(card);

  async function remove(): Promise<void> {
    const message = 'Payments that were made with it stay as they are.';
    if (await confirm({ title: `Remove ${name}?`, message, confirmLabel: 'Remove', destructive: true })) {
      removeCard.run({ params: { id: card.id } });
    }
  }

  return (
    <ListRow
      {...row}
      icon="credit-card"
      iconTone="info"
      title={name}
      subtitle={card.providerRef ? 'Saved card' : 'A label only: nothing is charged'}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${name}`}
          tone="neutral"
          loading={removeCard.busy}
          onPress={() => void remove()}
        />
      }
    />
  );
}
