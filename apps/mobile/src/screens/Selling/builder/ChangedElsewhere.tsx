import { formatMoney, type Order } from '@direct-sales/domain';
import { Button, Grow, Inline, Notice, Stack } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppDispatch } from '../../../store';
import { draftDropped } from '../../../store/drafts';
import type { OpenDraft } from './use-draft';

/** Lets her choose between her own changes and those that the stored order has had since she began. */
export function ChangedElsewhere({ open, latest }: { open: OpenDraft; latest: Order }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { id, number, revision, totalCents } = latest;
  if (!open.draft.order || open.draft.order.revision >= revision) return null;

  const keepMine = (): void => open.change((draft) => ({ ...draft, order: { id, number, revision } }));
  return (
    <Stack gap="sm">
      <Notice
        tone="warning"
        title="This order changed while you were editing"
        message={`It now comes to ${formatMoney(totalCents)}. Keeping yours replaces that version when you save.`}
      />
      <Inline>
        <Grow>
          <Button label="Keep mine" variant="outlined" onPress={keepMine} />
        </Grow>
        <Grow>
          <Button label="Use the latest" variant="outlined" onPress={() => dispatch(draftDropped(open.draft.id))} />
        </Grow>
      </Inline>
    </Stack>
  );
}
