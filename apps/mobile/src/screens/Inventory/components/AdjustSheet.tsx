import { qtyField, type InventoryItem } from '@direct-sales/contract';
import { adjustmentCauseSchema, type AdjustmentCause } from '@direct-sales/domain';
import { ChoiceChips, Grow, Inline, SegmentedFilter, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { messageOf, useWrite } from '../../../store';
import { CAUSE_LABELS, isGivenAway, signed, unitsText } from '../wording';
import { ContactField, UnitsSheet } from '../../../components';
import { PartyField } from '../../../components/parties/PartyField';

const DIRECTIONS = [
  { value: 'off', label: 'Take off' },
  { value: 'on', label: 'Add' },
] as const;
const CAUSES = adjustmentCauseSchema.options.map((value) => ({ value, label: CAUSE_LABELS[value] }));

export function AdjustSheet({ item, onClose }: { item: InventoryItem; onClose: () => void }): ReactElement {
  const toast = useToast();
  const move = useWrite('addStockMove');
  const [direction, setDirection] = useState<'off' | 'on'>('off');
  const [cause, setCause] = useState<AdjustmentCause>();
  const [askCause, setAskCause] = useState(false);
  const [tiedTo, setTiedTo] = useState<{ contactId?: string; partyId?: string }>({});
  // A refusal is about the direction that it was given for.
  const [refusal, setRefusal] = useState<{ direction: string; message: string }>();
  const isGiven = isGivenAway(cause);
  const sign = direction === 'off' ? -1 : 1;

  async function save(units: number): Promise<void> {
    if (!cause) return setAskCause(true);
    const delta = sign * units;
    const body = { kind: 'adjust', productId: item.productId, delta, cause, ...(isGiven && tiedTo) } as const;
    try {
      await move.send({ body });
      const onUndo = (): void => move.run({ body: { ...body, delta: -delta, note: 'Undone' } });
      toast(`${CAUSE_LABELS[cause]}: ${signed(delta)}`, { tone: 'success', onUndo });
      onClose();
    } catch (error) {
      setRefusal({ direction, message: messageOf(error) });
    }
  }

  return (
    <UnitsSheet
      title="Adjust"
      subtitle={item.name}
      initial={1}
      rule={qtyField}
      hint={(text) => `From ${unitsText(item.qty)} to ${unitsText(item.qty + sign * Number(text))}`}
      error={refusal?.direction === direction ? refusal.message : null}
      submitting={move.busy}
      onSubmit={(units) => void save(units)}
      onClose={onClose}
    >
      <SegmentedFilter label="Direction" options={DIRECTIONS} value={direction} onChange={setDirection} />
      <ChoiceChips
        label="Cause"
        hideLabel
        options={CAUSES}
        value={cause}
        error={askCause && !cause ? 'Choose a cause.' : null}
        onChange={setCause}
      />
      {isGiven && (
        <Inline>
          <Grow>
            <ContactField
              label="For"
              noneLabel="No one"
              value={tiedTo.contactId}
              onChange={(contact) => setTiedTo({ ...tiedTo, contactId: contact?.id })}
            />
          </Grow>
          <Grow>
            <PartyField value={tiedTo.partyId} onChange={(party) => setTiedTo({ ...tiedTo, partyId: party?.id })} />
          </Grow>
        </Inline>
      )}
    </UnitsSheet>
  );
}
