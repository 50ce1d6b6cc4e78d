import { actionObstacle } from '@direct-sales/domain';
import { useState, type ReactElement } from 'react';
import { Loaded } from '../../components';
import { randomId } from '../../device/random-id';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store';
import { selectDrafts } from '../../store/drafts';
import { Builder } from './builder/Builder';
import { LockedOrder } from './builder/LockedOrder';
import { findDraft } from './builder/starting';
import { useSources } from './builder/use-sources';

export function OrderBuilderScreen({ route: { params = {} } }: ScreenProps<'OrderBuilder'>): ReactElement {
  const drafts = useAppSelector(selectDrafts);
  const [draftId] = useState(() => params.draftId ?? findDraft(drafts, params, Date.now())?.id ?? randomId());
  const kept = useAppSelector((state) => state.drafts.byId[draftId]);
  const sources = useSources(params, kept);

  return (
    <Loaded read={sources} screenTitle={params.orderId ? 'Order' : 'New sale'}>
      {(data) =>
        data.order && actionObstacle(data.order, 'edit') ? (
          <LockedOrder order={data.order} unsentDraftId={kept?.id} />
        ) : (
          <Builder draftId={draftId} kept={kept} params={params} sources={data} />
        )
      }
    </Loaded>
  );
}
