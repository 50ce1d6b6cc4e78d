import { describeTender, formatMoney } from '@direct-sales/domain';
import { Button, Card, IconButton, ListRow, Notice, useConfirm } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ModalScreen } from '../../../components';
import { CartFooter } from '../../../components/cart';
import { useMayLeave } from '../../../components/form/use-leave-guard';
import { WALK_UP } from '../../../components/order-words';
import { changeOf, keptOf } from '../../../components/sales/sale-words';
import { useIsOffline } from '../../../store';
import type { Handed } from '../../../store/till';
import type { OpenDraft } from '../builder/use-draft';
import { Figure } from '../payment/Balance';
import { OutsideTenders } from './OutsideTenders';

const MOST_TENDERS = 20;
const NONE: Handed[] = [];

interface Props {
  open: Pick<OpenDraft, 'draft' | 'editor'>;
  start?: Handed[];
  submitLabel?: string;
  /** Why nothing can be noted for this cart. */
  obstacle?: string | null;
  onSubmit: (handed: Handed[]) => void;
  onClose: () => void;
}

/** Payment on the phone alone: she notes what she was handed, tender by tender, and sees the change due. */
export function HandedPage({ open, start = NONE, submitLabel, obstacle, onSubmit, onClose }: Props): ReactElement {
  const offline = useIsOffline();
  const confirm = useConfirm();
  const mayLeave = useMayLeave();
  const [handed, setHanded] = useState(start);
  const { totals } = open.editor;
  const leftCents = totals.totalCents - keptOf(handed);
  const changeCents = changeOf(handed);

  async function close(): Promise<void> {
    if (handed === start || (await mayLeave())) onClose();
  }

  async function submit(): Promise<void> {
    const title = `Put ${formatMoney(leftCents)} on account?`;
    const message = `${open.draft.customer?.name ?? 'This customer has no name, and'} will owe it. It shows in Balances.`;
    if (leftCents === 0 || (await confirm({ title, message, confirmLabel: 'Put it on account' }))) onSubmit(handed);
  }

  const tooMuch =
    leftCents < 0 ? `That is ${formatMoney(-leftCents)} above the total. Remove a payment and note it again.` : null;
  const label = submitLabel ?? (offline ? 'Mark as ready' : 'Record the sale');
  return (
    <ModalScreen
      visible
      body="form"
      title="Payment"
      subtitle={open.draft.customer?.name ?? WALK_UP}
      onClose={() => void close()}
      toolbar={
        leftCents === 0 && changeCents > 0 ? (
          <Figure label="Change due" cents={changeCents} tone="success" />
        ) : (
          <Figure label="Left to pay" cents={Math.max(0, leftCents)} />
        )
      }
      footer={
        <>
          <CartFooter totals={totals} />
          <Button
            label={label}
            variant={leftCents > 0 ? 'outlined' : 'primary'}
            disabled={Boolean(obstacle)}
            disabledReason={tooMuch}
            onPress={() => void submit()}
          />
        </>
      }
    >
      {offline && !submitLabel && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message="No payment can be taken offline. Note what you were handed and mark the sale as ready, to record later. Cards need a connection."
        />
      )}
      {obstacle && <Notice tone="warning" message={obstacle} />}
      {handed.length > 0 && (
        <Card flush>
          {handed.map((each, index) => (
            <ListRow
              key={index}
              title={describeTender(each)}
              subtitle={
                each.changeCents > 0
                  ? `${formatMoney(each.amountCents + each.changeCents)} given, ${formatMoney(each.changeCents)} change`
                  : null
              }
              figure={formatMoney(each.amountCents)}
              trailing={
                <IconButton
                  icon="close"
                  tone="neutral"
                  label={`Remove ${describeTender(each)}, ${formatMoney(each.amountCents)}`}
                  onPress={() => setHanded(handed.filter((other) => other !== each))}
                />
              }
            />
          ))}
        </Card>
      )}
      {leftCents > 0 && handed.length < MOST_TENDERS && !obstacle && (
        <OutsideTenders leftCents={leftCents} onAdd={(added) => setHanded([...handed, added])} />
      )}
    </ModalScreen>
  );
}
