import { Button, Grow, hasLargeText, Inline, Stack, useToast } from '@direct-sales/ui-kit';
import type { MenuAction } from '@direct-sales/ui-kit';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Screen } from '../../../components';
import { CartFooter, CartPicker } from '../../../components/cart';
import { useRoundState } from '../../../components/use-round-state';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector, useIsOffline } from '../../../store';
import { draftDropped, draftKept } from '../../../store/drafts';
import { selectUnrecordedSales, type Handed } from '../../../store/till';
import { HandedPage } from '../till/HandedPage';
import { QuickTenders } from '../till/QuickTenders';
import { useSoldToast } from '../till/use-sold-toast';
import { useTill } from '../till/use-till';
import { CartSections } from './CartSections';
import { ChangedElsewhere } from './ChangedElsewhere';
import { DeliveryChoice } from './DeliveryChoice';
import { FrozenNotice } from './FrozenNotice';
import { RewardsOffer } from './HostRewards';
import { OtherDrafts } from './OtherDrafts';
import { PastSale } from './PastSale';
import { lessUnrecorded, withOwnRewards } from './rewards';
import { SaleCard } from './SaleCard';
import { useDraft, type DraftProps } from './use-draft';
import { useSendDraft } from './use-send-draft';

const OFFLINE_REASON = 'Payment needs a connection. Your changes are kept on this phone.';
const DELIVERY_REASON = 'Choose Ship or Hand over first.';
/** Below this height the products need the room, so a delivery that she has chosen is changed in the cart. */
const SHORT_SCREEN = 700;

interface Props extends DraftProps {
  /** Gets the key of a sale that the cart has become. Without it, the builder closes. */
  onNextSale: ((saleKey: string) => void) | undefined;
  /** Shown until this sale has begun. */
  lastSale: ReactNode;
}

/** Draws its children after the tap's own frame, while she cannot see them. */
function Unhurried({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  const later = useDeferredValue(children, when ? null : children);
  return when ? later : children;
}

export function Builder({ onNextSale, lastSale, ...props }: Props): ReactElement {
  const { kept, sources } = props;
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const offline = useIsOffline();
  const open = useDraft(props);
  const { draft, editor } = open;
  const { sending, isOnItsWay, ...sender } = useSendDraft(open, kept ? undefined : sources.order);
  const isEmpty = draft.cart.lines.length === 0;
  // The next sale, or one taken back, comes into this same builder, so that the picker need not be built again.
  const [picking, setPicking] = useRoundState(isEmpty && !sources.product, draft.id);
  const [dating, setDating] = useState(false);
  const host = lessUnrecorded(withOwnRewards(sources.contact, sources.order), useAppSelector(selectUnrecordedSales));
  const [noting, setNoting] = useRoundState(false, draft.id);
  const till = useTill(open, sources.order, host);
  const tellSold = useSoldToast();

  function sell(handed: Handed[]): void {
    const sold = till.sell(handed);
    if (onNextSale) return onNextSale(sold.key);
    setNoting(false);
    navigation.goBack();
    tellSold(sold);
  }

  async function takePayment(): Promise<void> {
    if (offline) return setNoting(true);
    await sender.pay();
    setNoting(false);
    setPicking(false);
  }

  async function save(): Promise<void> {
    if (editor.obstacle) return toast(editor.obstacle, { tone: 'danger' });
    if (offline) {
      open.change((now) => now);
      toast('Kept as a draft on this phone');
      return navigation.goBack();
    }
    const order = await sender.save();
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
  const menu: MenuAction[] =
    kept && !isOnItsWay ? [{ label, icon: 'trash-can-outline', destructive: true, onPress: discard }] : [];
  if (draft.partyId) {
    const onPress = (): void => open.change((now) => ({ ...now, partyId: null }));
    menu.unshift({ label: 'Take it off the party', icon: 'party-popper', onPress });
  }
  if (!draft.order && !isEmpty && !isOnItsWay) {
    const disabledReason = editor.obstacle ?? (offline ? 'This needs a connection.' : null);
    menu.unshift({ label: 'Record as a past sale', icon: 'history', disabledReason, onPress: () => setDating(true) });
  }
  const pay = {
    label: 'Take payment',
    loading: sending === 'pay' && !offline,
    disabled: isEmpty || open.asksDelivery,
    disabledReason: isEmpty ? null : (editor.obstacle ?? (offline && !till.offered ? OFFLINE_REASON : null)),
    onPress: () => void takePayment(),
  };
  const isHeldUp = isEmpty || open.asksDelivery || (isOnItsWay && !offline);
  const tenders = till.offered && (!draft.order || offline) && (
    <QuickTenders
      totalCents={editor.totals.totalCents}
      disabled={isHeldUp || till.obstacle !== null}
      reason={open.asksDelivery ? DELIVERY_REASON : editor.obstacle ? null : till.obstacle}
      onSell={sell}
      onSplit={() => setNoting(true)}
    />
  );
  const covered = !useIsFocused() || picking || noting;
  const large = hasLargeText();
  const cramped = useWindowDimensions().height < SHORT_SCREEN || large;
  const review = <Button label="Review cart" variant="outlined" onPress={() => setPicking(false)} />;
  const offer = <RewardsOffer editor={editor} host={host} />;

  return (
    <>
      <Screen
        title={draft.order ? `Order #${draft.order.number}` : 'New sale'}
        subtitle={kept && !isEmpty ? 'Draft kept on this phone' : undefined}
        body="scroll"
        covered={covered}
        onSave={() => void save()}
        saving={sending === 'save'}
        menu={menu}
        footer={
          <Unhurried key={draft.id} when={covered}>
            <CartFooter totals={editor.totals} />
            {tenders}
            <Button {...pay} />
          </Unhurried>
        }
      >
        <Unhurried key={draft.id} when={covered}>
          <Stack padding="md">
            {sources.order && <ChangedElsewhere open={open} latest={sources.order} />}
            {sources.order?.frozen && <FrozenNotice order={sources.order} totalCents={editor.totals.totalCents} />}
            <SaleCard open={open} partyTitle={sources.party?.title} />
            {offer}
          </Stack>
          <CartSections editor={editor} host={host} onPick={() => setPicking(true)} />
        </Unhurried>
      </Screen>

      {dating && <PastSale open={open} onClose={() => setDating(false)} />}
      {noting && <HandedPage open={open} obstacle={till.obstacle} onSubmit={sell} onClose={() => setNoting(false)} />}
      <CartPicker
        editor={editor}
        round={draft.id}
        visible={picking && !noting}
        title={draft.customer ? `Add for ${draft.customer.name}` : undefined}
        onClose={() => setPicking(false)}
        footer={
          <>
            <CartFooter totals={editor.totals} />
            {!large && offer}
            {isEmpty && (lastSale || (!draft.customer && <OtherDrafts />))}
            {!isEmpty && (!cramped || open.asksDelivery) && <DeliveryChoice open={open} onlyIfCharged />}
            {!large && tenders}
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
