import { ChoiceChips, SwitchRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import type { PreviewState } from '../use-preview';

const MARKS = [
  { value: 'point', label: '1,250.00' },
  { value: 'comma', label: '1.250,00' },
] as const;
const ORDERS = [
  { value: 'monthFirst', label: 'Month/day' },
  { value: 'dayFirst', label: 'Day/month' },
] as const;

const LOOK_ALIKES = [
  { value: 'join', label: 'The same ones' },
  { value: 'separate', label: 'New products' },
] as const;

/** What the file leaves open. A question that she has answered stays, so that she can change her mind. */
export function Questions({
  state: { preview, choices, correct, correcting, progress },
}: {
  state: PreviewState;
}): ReactElement {
  const disabled = correcting || progress !== null;
  return (
    <>
      {(preview.questions.includes('decimalMark') || choices.decimalMark) && (
        <ChoiceChips
          label="How does this file write numbers?"
          options={MARKS}
          value={choices.decimalMark}
          disabled={disabled}
          onChange={(decimalMark) => correct({ decimalMark })}
        />
      )}
      {(preview.questions.includes('dateOrder') || choices.dateOrder) && (
        <ChoiceChips
          label="How does this file write dates?"
          options={ORDERS}
          value={choices.dateOrder}
          disabled={disabled}
          onChange={(dateOrder) => correct({ dateOrder })}
        />
      )}
      {(preview.questions.includes('lookAlikes') || choices.lookAlikes) && (
        <ChoiceChips
          label="Some rows look like products that you have, with another SKU, shade or size. What are they?"
          options={LOOK_ALIKES}
          value={choices.lookAlikes}
          disabled={disabled}
          onChange={(lookAlikes) => correct({ lookAlikes })}
        />
      )}
      {(preview.questions.includes('everyCell') || choices.everyCell) && (
        <SwitchRow
          label="Overwrite changes made in the app"
          hint={
            choices.everyCell
              ? 'Every cell counts, so stock goes back to the file’s numbers.'
              : 'Only the cells that you changed in the file count, so your sales since then stay.'
          }
          value={choices.everyCell ?? false}
          disabled={disabled}
          onChange={(everyCell) => correct({ everyCell })}
        />
      )}
    </>
  );
}
