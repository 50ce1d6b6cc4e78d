import type { MerchantState, SavedCard } from '@direct-sales/contract';
import { isTenderOffered, payableCents, tenderObstacle, type Order, type PaymentMethod } from '@direct-sales/domain';
import { Card, ListRow, Notice, type Action } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { useUser } from '../../../store';
import { SavedCardRow } from '../cards/SavedCardRow';
import { useSavedCards } from '../cards/use-saved-cards';
import { DropshipWays } from './DropshipWays';
import { TENDER_ROWS } from './tender-rows';
import { TenderFlow, type Tender } from './TenderFlow';
import type { Tendered } from './use-payments';

interface Props {
  order: Order;
  merchant: MerchantState | undefined;
  /** No tender can be taken just now. */
  blocked: boolean;
  shares: number;
  onTake: (tendered: Tendered) => void;
  onSplitOff: (dropshipOrder: Order) => void;
}

/** The ways to pay. Those that this order cannot take are disabled, under the reason and the way out. */
export function Tenders({ order, merchant, blocked, shares, onTake, onSplitOff }: Props): ReactElement {
  const navigation = useAppNavigation();
  const user = useUser();
  const holder = order.kind === 'wholesale' ? 'self' : order.contactId;
  const cards = useSavedCards(holder).data?.items ?? [];
  const [chosen, setChosen] = useState<Tender>();

  const standing = merchant ? { gatewayConnected: merchant.gatewayConnected, merchantStatus: merchant.status } : user;
  const obstacleTo = (method: PaymentMethod): string | null => tenderObstacle(order, method, standing);
  const choose = (method: PaymentMethod, card?: SavedCard) => ({
    disabled: blocked || Boolean(obstacleTo(method)) || (method === 'card' && !merchant),
    onPress: () => setChosen({ method, card }),
  });
  const row = (method: PaymentMethod) =>
    isTenderOffered(order, method, standing) && (
      <ListRow
        {...TENDER_ROWS[method]}
        iconTone={obstacleTo(method) ? 'neutral' : 'primary'}
        chevron={!obstacleTo(method)}
        {...choose(method)}
      />
    );
  const reason = (method: PaymentMethod, action?: Action) => {
    const message = obstacleTo(method);
    return message && <Notice banner message={message} action={action} />;
  };

  const apply = { label: 'Merchant account', onPress: () => navigation.navigate('Merchant') };
  const outside = (
    <Card flush key="outside">
      {reason('cash')}
      {obstacleTo('cash') ? (
        <>
          <ListRow icon="cash" iconTone="neutral" title="Cash, check or other" {...choose('cash')} />
          <DropshipWays {...{ order, blocked, onSplitOff }} />
        </>
      ) : (
        <>
          {row('cash')}
          {row('check')}
          {row('other')}
        </>
      )}
    </Card>
  );
  const byCard = (
    <Card flush key="card">
      {row('company')}
      {reason('card', standing.gatewayConnected ? apply : undefined)}
      {cards.map((card) => (
        <SavedCardRow key={card.id} card={card} {...choose('card', card)} />
      ))}
      {row('card')}
      {row('payLater')}
    </Card>
  );

  const takesCards = !obstacleTo('card') || isTenderOffered(order, 'company', standing);
  const cardsFirst = order.kind === 'wholesale' || (obstacleTo('cash') && takesCards);
  return (
    <>
      {cardsFirst ? [byCard, outside] : [outside, byCard]}
      {chosen && (
        <TenderFlow
          tender={chosen}
          leftCents={payableCents(order)}
          cardHolder={holder}
          cardPageUrl={merchant?.cardPageUrl ?? null}
          {...{ shares, onTake }}
          onClose={() => setChosen(undefined)}
        />
      )}
    </>
  );
}
