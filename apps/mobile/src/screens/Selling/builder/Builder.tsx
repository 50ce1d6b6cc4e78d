import { countOf } from '@direct-sales/domain';
import {
  Button,
  EmptyState,
  Grow,
  hasLargeText,
  Inline,
  ListRow,
  SectionHeader,
  Stack,
  useToast,
} from '@direct-sales/ui-kit';
import type { MenuAction } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components';
import {
  CartCoupons,
  CartFooter,
  CartLines,
  CartPicker,
  OrderDiscountRow,
  PlainAmountRow,
} from '../../../components/cart';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useIsOffline } from '../../../store';
import { draftDropped, draftKept } from '../../../store/drafts';
import { ChangedElsewhere } from './ChangedElsewhere';
import { DeliveryChoice } from './DeliveryChoice';
import { DetailRows } from './DetailRows';
import { FrozenNotice } from './FrozenNotice';
import { RewardRows, RewardsOffer } from './HostRewards';
import { OtherDrafts } from './OtherDrafts';
import { PastSale } from './PastSale';
import { withOwnRewards } from './rewards';
import { SaleCard } from './SaleCard';
import { useDraft, type DraftProps } from './use-draft';
import { useSendDraft } from './use-send-draft';

const OFFLINE_REASON = 'Payment needs a connection. This draft is kept on your phone.';

export function Builder(props: DraftProps): ReactElement {
  const { kept, sources } = props;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const offline = useIsOffline();
  const open = useDraft(props);
  const { draft, editor } = open;
  const { send, sending } = useSendDraft(open, kept ? undefined : sources.order);
  const isEmpty = draft.cart.lines.length === 0;
  const [picking, setPicking] = useState(isEmpty && !sources.product);
  const [dating, setDating] = useState(false);
  const host = withOwnRewards(sources.contact, sources.order);
  const pick = { label: 'Add products', icon: 'plus', onPress: () => setPicking(true) } as const;

  async function takePayment(): Promise<void> {
    const order = await send('pay');
    setPicking(false);
    if (order) navigation.navigate('Payment', { orderId: order.id });
  }

  async function save(): Promise<void> {
    if (editor.obstacle) return toast(editor.obstacle, { tone: 'danger' });
    if (offline) {
      open.change((now) => now);
      toast('Kept as a draft on this phone');
      return navigation.goBack();
    }
    const order = await send('save');
    if (!order) return;
    toast(`Order #${order.number} saved`);
    navigation.goBack();
  }

  function discard(): void {
    dispatch(draftDropped(draft.id));
    navigation.goBack();
    toast('Discarded', { onUndo: () => dispatch(draftKept(draft)) });
  }

  const label = draft.order ? 'Discard changes' : 'Discard draft';
  const menu: MenuAction[] = kept ? [{ label, icon: 'trash-can-outline', destructive: true, onPress: discard }] : [];
  if (draft.partyId) {
    const onPress = (): void => open.change((now) => ({ ...now, partyId: null }));
    menu.unshift({ label: 'Take it off the party', icon: 'party-popper', onPress });
  }
  if (!draft.order && !isEmpty) {
    const disabledReason = editor.obstacle ?? (offline ? 'This needs a connection.' : null);
    menu.unshift({ label: 'Record as a past sale', icon: 'history', disabledReason, onPress: () => setDating(true) });
  }
  const pay = {
    label: 'Take payment',
    loading: sending === 'pay',
    disabled: isEmpty,
    disabledReason: isEmpty ? null : (editor.obstacle ?? (offline ? OFFLINE_REASON : null)),
    onPress: () => void takePayment(),
  };
  const large = hasLargeText();
  const review = <Button label="Review cart" variant="outlined" onPress={() => setPicking(false)} />;
  const offer = <RewardsOffer editor={editor} host={host} />;

  return (
    <>
      <Screen
        title={draft.order ? `Order #${draft.order.number}` : 'New sale'}
        subtitle={kept && !isEmpty ? 'Draft kept on this phone' : undefined}
        body="scroll"
        covered={picking}
        onSave={() => void save()}
        saving={sending === 'save'}
        menu={menu}
        footer={<CartFooter totals={editor.totals} action={pay} />}
      >
        <Stack padding="md">
          {sources.order && <ChangedElsewhere open={open} latest={sources.order} />}
          {sources.order?.frozen && <FrozenNotice order={sources.order} totalCents={editor.totals.totalCents} />}
          <SaleCard open={open} partyTitle={sources.party?.title} />
          {offer}
        </Stack>
        {isEmpty ? (
          <>
            <PlainAmountRow editor={editor} />
            <EmptyState
              icon="cart-outline"
              title="Nothing in the cart"
              message="Choose or scan what you sell."
              action={pick}
            />
          </>
        ) : (
          <>
            <SectionHeader title="Products" figure={countOf(draft.cart.lines.length, 'line')} />
            <CartLines editor={editor} halfPriceItems={host?.halfPriceItems} />
            <ListRow icon="plus" iconTone="primary" title={pick.label} onPress={pick.onPress} />
            <PlainAmountRow editor={editor} />
            <SectionHeader title="Savings" />
            <RewardRows editor={editor} host={host} />
            <CartCoupons editor={editor} />
            <OrderDiscountRow editor={editor} />
            <SectionHeader title="Delivery and tax" />
            <DetailRows editor={editor} />
          </>
        )}
      </Screen>

      {dating && <PastSale open={open} onClose={() => setDating(false)} />}
      <CartPicker
        editor={editor}
        visible={picking}
        title={draft.customer ? `Add for ${draft.customer.name}` : undefined}
        onClose={() => setPicking(false)}
        footer={
          <>
            <CartFooter totals={editor.totals} />
            {!large && offer}
            {isEmpty ? !draft.customer && <OtherDrafts /> : !large && <DeliveryChoice editor={editor} onlyIfCharged />}
            <Inline align="flex-start">
              {large ? <Grow>{review}</Grow> : review}
              <Grow>
                <Button {...pay} />
              </Grow>
            </Inline>
          </>
        }
      />
    </>
  );
}
