import type { Order } from '@direct-sales/domain';
import { Button } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useCart } from '../../../components/cart';
import { randomId } from '../../../device/random-id';
import { useAppSelector } from '../../../store';
import { startingDraft } from '../builder/starting';
import { HandedPage } from './HandedPage';
import { useSoldToast } from './use-sold-toast';
import { useTill } from './use-till';

interface Props {
  order: Order;
  onSold: () => void;
}

const unchanged = (): void => undefined;

/** For a cart that had reached Payment when the signal went. */
export function MarkOrderReady({ order, onSold }: Props): ReactElement | null {
  const unstored = useAppSelector(({ drafts }) => drafts.byId[order.id]);
  const [draft] = useState(() => unstored ?? startingDraft(randomId(), {}, { order }));
  const [noting, setNoting] = useState(false);
  const open = { draft, editor: useCart(draft.cart, unchanged, { stored: order }) };
  const till = useTill(open, order);
  const tell = useSoldToast();
  if (!till.offered) return null;

  return (
    <>
      <Button label="Note what you were handed" disabledReason={till.obstacle} onPress={() => setNoting(true)} />
      {noting && (
        <HandedPage
          open={open}
          onSubmit={(handed) => {
            onSold();
            tell(till.sell(handed));
          }}
          onClose={() => setNoting(false)}
        />
      )}
    </>
  );
}
