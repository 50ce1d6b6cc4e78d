import type { LineInput } from '@direct-sales/contract';
import { InvalidInput, parseWholeNumber, type OrderLine } from '@direct-sales/domain';
import type { JSX } from 'preact';
import { mostUnitsOf } from '../../services/links/quantities';
import type { FormState } from '../Field';

type Values = FormState['values'];

const fieldOf = (index: number): string => (index === 0 ? 'qty' : `qty${index + 1}`);

/** The quantities that the page showed, which are the offered ones until the visitor changes them. */
export function shownQuantities(offered: readonly LineInput[], { shownQty = '' }: Values): number[] {
  const shown = shownQty.split(',').map(parseWholeNumber);
  return offered.map((line, index) => Math.min(shown[index] ?? line.qty, mostUnitsOf(line)));
}

export function typedQuantities(offered: readonly LineInput[], values: Values): number[] {
  const shown = shownQuantities(offered, values);
  return offered.map((line, index) => {
    const field = fieldOf(index);
    if (values.remove === field) return 0;
    const qty = parseWholeNumber(values[field] ?? String(shown[index]));
    const most = mostUnitsOf(line);
    if (qty === null || qty > most) throw new InvalidInput(field, `Enter a quantity from 0 to ${most}.`);
    return qty;
  });
}

interface Props {
  offered: readonly LineInput[];
  /** The same lines, priced. */
  lines: readonly OrderLine[];
  quantities: readonly number[];
}

/** Part of the checkout form, so that changing a quantity keeps what else was typed. */
export function Quantities({ offered, lines, quantities }: Props): JSX.Element {
  return (
    <fieldset class="quantities">
      <legend>How many?</legend>
      <input type="hidden" name="shownQty" value={quantities.join()} />
      {/* It comes first in the page, so that Enter in a field never removes a line or places the order. */}
      <button class="outlined last" name="update" value="yes" formnovalidate>
        Update total
      </button>
      {offered.map((line, index) => {
        const [field, name] = [fieldOf(index), lines[index]?.name];
        return (
          <div class="row">
            <label for={field}>{name}</label>
            <input id={field} name={field} type="number" min={0} max={mostUnitsOf(line)} value={quantities[index]} />
            {offered.length > 1 && (
              <button
                class="outlined"
                name="remove"
                value={field}
                aria-label={`Remove ${name}`}
                disabled={quantities[index] === 0}
                formnovalidate
              >
                Remove
              </button>
            )}
          </div>
        );
      })}
    </fieldset>
  );
}
