import { Card, ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../../components';
import { useWrite } from '../../../store';
import { CardLabelSheet } from './CardLabelSheet';
import { GatewayPage } from './GatewayPage';
import { SavedCardRow } from './SavedCardRow';
import { useSavedCards } from './use-saved-cards';

/** The cards that she pays the company with. Without a gateway's card page, they are labels. */
export function OwnCards({ cardPageUrl }: { cardPageUrl: string | null }): ReactElement {
  const cards = useSavedCards('self');
  const saveCard = useWrite('saveCard');
  const [adding, setAdding] = useState(false);
  const close = (): void => setAdding(false);

  function keep(cardToken: string): void {
    close();
    saveCard.run({ body: { cardToken } });
  }

  return (
    <Card flush title="Your cards, for wholesale orders">
      <Loaded read={cards}>{({ items }) => items.map((card) => <SavedCardRow key={card.id} card={card} />)}</Loaded>
      <ListRow icon="credit-card-plus" iconTone="primary" title="Add a card" onPress={() => setAdding(true)} />
      {adding && cardPageUrl && <GatewayPage title="Add a card" url={cardPageUrl} onCard={keep} onClose={close} />}
      {adding && !cardPageUrl && <CardLabelSheet onSaved={close} onClose={close} />}
    </Card>
  );
}
