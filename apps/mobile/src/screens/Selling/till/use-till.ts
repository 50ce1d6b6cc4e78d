import type { Contact, User } from '@direct-sales/contract';
import { formatMoney, isBareCart, tenderObstacle, type Order } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import type { CartEditor } from '../../../components/cart';
import { changeOf } from '../../../components/sales/sale-words';
import { randomId } from '../../../device/random-id';
import { serverNow, useAppDispatch, useIsOffline, useOutbox, useUser } from '../../../store';
import { makeSale, type Handed } from '../../../store/till';
import { rewardsObstacle } from '../builder/rewards';
import type { OpenDraft } from '../builder/use-draft';
import { saleOf } from './sale-of';

export const NOT_STORED = 'Your phone has no room to keep this. Leave the app open until it is recorded.';

/** Why cash, a check or an app cannot pay for this cart. */
export function outsideObstacle({ totals }: CartEditor, user: User): string | null {
  const lines = totals.lines.map((line) => ({ ...line.product, ...line }));
  return tenderObstacle({ kind: 'customer', payments: [], lines }, 'cash', user);
}

export interface TillOfCart {
  /** False for an order that has gone past being a cart, which only Payment can finish. */
  offered: boolean;
  /** Why this cart cannot be sold in one step. */
  obstacle: string | null;
  /** Ends the cart as a sale, without waiting for the server. Gives the sale's key, and what to tell her. */
  sell: (handed: Handed[]) => { key: string; message: string };
}

/** Sells a whole cart for outside tenders. `stored` is the order that its draft changes. */
export function useTill(
  open: Pick<OpenDraft, 'draft' | 'editor'>,
  stored: Order | undefined,
  host?: Contact,
): TillOfCart {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const offline = useIsOffline();
  const user = useUser();
  const { draft, editor } = open;
  const isBeingPaid = useOutbox('payOrder').some(({ request }) => request.params.id === (draft.order ?? draft).id);

  function sell(handed: Handed[]): ReturnType<TillOfCart['sell']> {
    const key = randomId();
    const sale = saleOf(open, handed, key, new Date(dispatch(serverNow())).toISOString());
    void dispatch(makeSale(sale)).then((isStored) => !isStored && offline && toast(NOT_STORED, { tone: 'danger' }));
    const change = changeOf(handed) > 0 ? ` Change due ${formatMoney(changeOf(handed))}.` : '';
    return {
      key,
      message: `${offline ? 'Marked as ready' : 'Sold'}: ${formatMoney(editor.totals.totalCents)}.${change}`,
    };
  }

  // With a connection, a shortage has better ways out than correcting the books.
  const short = !offline && editor.shortOf.size > 0 ? 'Too few are in stock for one tap. Use Take payment.' : null;
  return {
    offered: !isBeingPaid && (stored ? isBareCart(stored) : !draft.order),
    obstacle: editor.obstacle ?? outsideObstacle(editor, user) ?? rewardsObstacle(editor, host) ?? short,
    sell,
  };
}
