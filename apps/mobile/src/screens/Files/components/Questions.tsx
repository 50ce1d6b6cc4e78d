import { ChoiceChips } from '@direct-sales/ui-kit';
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
    </>
  );
}
