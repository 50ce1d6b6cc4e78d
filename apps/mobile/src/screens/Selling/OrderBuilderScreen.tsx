import { actionObstacle } from '@direct-sales/domain';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../components';
import { randomId } from '../../device/random-id';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectDrafts } from '../../store/drafts';
import { Builder } from './builder/Builder';
import { LockedOrder } from './builder/LockedOrder';
import { findDraft } from './builder/starting';
import { useSources } from './builder/use-sources';
import { LastSale } from './till/LastSale';
import { UnlessSold } from './till/UnlessSold';

export function OrderBuilderScreen({ route: { params = {} } }: ScreenProps<'OrderBuilder'>): ReactElement {
  const dispatch = useAppDispatch();
  const [{ draftId, lastSaleKey }, setTurn] = useState<{ draftId: string; lastSaleKey?: string }>(() => ({
    draftId:
      params.draftId ??
      findDraft(
        dispatch((_, getState) => selectDrafts(getState())),
        params,
        Date.now(),
      )?.id ??
      randomId(),
  }));
  const kept = useAppSelector((state) => state.drafts.byId[draftId]);
  const sources = useSources(params, kept);

  // A sale that she began for someone in particular ends where it began. Any other makes way for the next.
  const isForOne = Boolean(params.orderId || params.contactId || params.partyId || params.copyOf || kept?.partyId);
  const next = (saleKey: string): void => setTurn({ draftId: randomId(), lastSaleKey: saleKey });

  return (
    <UnlessSold orderId={params.orderId}>
      <Loaded read={sources} screenTitle={params.orderId ? 'Order' : 'New sale'}>
        {(data) =>
          data.order && actionObstacle(data.order, 'edit') ? (
            <LockedOrder order={data.order} unsentDraftId={kept?.id} />
          ) : (
            <Builder
              {...{ draftId, kept, params }}
              sources={data}
              onNextSale={isForOne ? undefined : next}
              lastSale={lastSaleKey && <LastSale saleKey={lastSaleKey} onUndone={(id) => setTurn({ draftId: id })} />}
            />
          )
        }
      </Loaded>
    </UnlessSold>
  );
}
