import { EmptyState, Stack, useToast } from '@direct-sales/ui-kit';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Screen, useDates } from '../../components';
import { CartFooter, CartPicker, useCart, type EditCart } from '../../components/cart';
import { useLeaveGuard } from '../../components/form/use-leave-guard';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { isUnsent, useAppDispatch, useAppSelector, useRead, useUser } from '../../store';
import type { Draft } from '../../store/drafts';
import { keepSale, selectSales, type Handed, type Sale } from '../../store/till';
import { CartSections } from './builder/CartSections';
import { SaleCard } from './builder/SaleCard';
import { HandedPage } from './till/HandedPage';
import { pricingAsSold, saleOf } from './till/sale-of';
import { NOT_STORED, outsideObstacle } from './till/use-till';

export function CorrectSaleScreen({ route }: ScreenProps<'CorrectSale'>): ReactElement {
  const sale = useAppSelector((state) => selectSales(state).find(({ key }) => key === route.params.saleKey));
  if (sale && isUnsent(sale)) return <Correction sale={sale} />;
  return (
    <Screen title="Correct a sale">
      <EmptyState
        icon="cloud-check-outline"
        title="This sale is no longer waiting"
        message="It was sent or dropped. A recorded sale is under Orders."
      />
    </Screen>
  );
}

/** The sale stays in the outbox as it was until she saves, and keeps its time. */
function Correction({ sale }: { sale: Sale }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const dates = useDates();
  const user = useUser();
  const { key, memo, request } = sale;
  const [start] = useState<Draft>({ ...memo.draft, cart: memo.asSold });
  const [draft, change] = useState(start);
  const [page, setPage] = useState<'products' | 'handed'>();
  const asSold = useMemo(() => pricingAsSold(sale, user.timeZone), [sale, user.timeZone]);
  const edit: EditCart = (update) => change((now) => ({ ...now, cart: update(now.cart) }));
  const editor = useCart(draft.cart, edit, { asSold });
  const contactId = draft.customer?.contactId;
  const host = useRead('getContact', contactId ? { params: { id: contactId } } : null).data;
  const open = { draft, change, editor };
  const [isSaved, setIsSaved] = useState(false);
  useLeaveGuard(draft !== start && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  async function save(handed: Handed[]): Promise<void> {
    const corrected = saleOf(open, handed, key, request.body.soldAt);
    const stored = dispatch(keepSale({ ...corrected, body: { ...corrected.body, orderId: request.body.orderId } }));
    setPage(undefined);
    setIsSaved(true);
    if (await stored) toast('Sale corrected');
    else toast(NOT_STORED, { tone: 'danger' });
  }

  const next = {
    label: 'Check what you were handed',
    disabledReason:
      draft.cart.lines.length === 0 ? 'Add a product, or go back and drop the sale.' : outsideObstacle(editor, user),
    onPress: () => setPage('handed'),
  };
  return (
    <>
      <Screen
        title="Correct a sale"
        subtitle={`Sold ${dates.dateTime(request.body.soldAt)}`}
        body="scroll"
        covered={page !== undefined}
        footer={<CartFooter totals={editor.totals} action={next} />}
      >
        <Stack padding="md">
          <SaleCard open={open} />
        </Stack>
        <CartSections editor={editor} host={host} hideStock onPick={() => setPage('products')} />
      </Screen>
      <CartPicker editor={editor} visible={page === 'products'} onClose={() => setPage(undefined)} />
      {page === 'handed' && (
        <HandedPage
          open={open}
          start={memo.handed}
          submitLabel="Save the correction"
          onSubmit={(handed) => void save(handed)}
          onClose={() => setPage(undefined)}
        />
      )}
    </>
  );
}
