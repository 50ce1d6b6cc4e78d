import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { Loaded } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector, useRead } from '../../store';
import { draftDropped } from '../../store/drafts';
import { useOrderOnItsWay } from './builder/expected-order';
import { Till } from './payment/Till';
import { UnlessSold } from './till/UnlessSold';

const ASK_AGAIN_MS = 2000;

export function PaymentScreen({ navigation, route: { params } }: ScreenProps<'Payment'>): ReactElement {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(({ drafts }) => drafts.byId[params.orderId]);
  const expected = useOrderOnItsWay(params.orderId)?.memo?.expected;
  const id = draft || expected ? draft?.order?.id : params.orderId;
  const order = useRead('getOrder', id ? { params: { id } } : null, {
    pollMs: ASK_AGAIN_MS,
    pollWhile: ({ pendingCents }) => pendingCents > 0,
  });

  // Once it is answered, a draft gives way to its order. One that was refused is hers to mend in the builder.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!draft || expected || !isFocused) return;
    if (!draft.order) return navigation.popTo('OrderBuilder', { draftId: draft.id }, { merge: true });
    navigation.setParams({ orderId: draft.order.id, draftId: draft.id });
    if (draft.asStored) dispatch(draftDropped(draft.id));
  }, [dispatch, navigation, draft, expected, isFocused]);

  return (
    <UnlessSold orderId={id}>
      <Loaded read={{ ...order, data: expected ?? order.data }} screenTitle="Payment">
        {(data) => <Till key={params.draftId ?? params.orderId} order={data} />}
      </Loaded>
    </UnlessSold>
  );
}
