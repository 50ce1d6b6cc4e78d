import { formatDecimal, formatMoney, paymentNoteOf, payTargetOf, type PayTarget } from '@direct-sales/domain';
import type { JSX } from 'preact';
import { unreportedCents } from '../../services/requests/reports';
import type { OrderVisit } from './order-visit';

/** The choice for a customer who followed her written instructions. */
export const OTHER_WAY = 'other';

/** The page's script shows the button, where the browser can copy. */
function Copyable({ label, text }: { label: string; text: string }): JSX.Element {
  return (
    <div class="row">
      <p>
        <span class="muted">{label}</span>
        <br />
        <strong class="copyable">{text}</strong>
      </p>
      <button type="button" class="outlined" data-copy={text} aria-label={`Copy ${label}`} hidden>
        Copy
      </button>
    </div>
  );
}

function Way({ target, amountCents }: { target: PayTarget; amountCents: number }): JSX.Element {
  if (!target.url) return <Copyable label={target.name} text={target.address} />;
  return (
    <a class="button" href={target.url} target="_blank" rel="noopener noreferrer">
      Pay {target.hasAmount && `${formatMoney(amountCents)} `}with {target.name}
    </a>
  );
}

/** Her own ways to be paid, made out for `amountCents`, and the form that tells her. */
export function WaysToPay({ books, order, reports, amountCents }: OrderVisit & { amountCents: number }): JSX.Element {
  const { waysToPay, paymentInstructions, displayName } = books.account.settings;
  const note = paymentNoteOf(order);
  const targets = waysToPay.map((way) => payTargetOf(way, amountCents, note));
  const choices = waysToPay.map(({ name }) => ({ value: name, label: name }));
  if (paymentInstructions) choices.push({ value: OTHER_WAY, label: 'Another way' });
  return (
    <>
      <div class="card">
        {targets.map((target) => (
          <Way target={target} amountCents={amountCents} />
        ))}
        {targets.some(({ hasAmount }) => !hasAmount) && <Copyable label="Amount" text={formatDecimal(amountCents)} />}
        {targets.some(({ hasNote }) => !hasNote) && <Copyable label="Note for your payment" text={note} />}
        {paymentInstructions && <p class="lines">{paymentInstructions}</p>}
      </div>
      <form method="post">
        <input type="hidden" name="reportCents" value={amountCents} />
        <input type="hidden" name="leftCents" value={unreportedCents(order, reports)} />
        <h2>
          Sent {formatMoney(amountCents)}? Tell {displayName}
        </h2>
        {choices.length === 1 ? (
          <input type="hidden" name="paidBy" value={choices[0]?.value} />
        ) : (
          <fieldset>
            <legend>How did you pay?</legend>
            {choices.map(({ value, label }) => (
              <label class="choice">
                <input type="radio" name="paidBy" value={value} required />
                {label}
              </label>
            ))}
          </fieldset>
        )}
        <button class="outlined" name="report" value="paid">
          I’ve paid
        </button>
      </form>
    </>
  );
}
