import { rsvpResponseField, type RsvpResponse } from '@direct-sales/contract';
import type { JSX } from 'preact';
import { describeStart } from '../../services/parties/public';
import type { Invitation } from '../../services/parties/rsvp-form';
import type { FormState } from '../Field';

const CHOICES: [RsvpResponse, string][] = [
  ['yes', 'Yes, I’ll be there'],
  ['maybe', 'Maybe'],
  ['no', 'No, I can’t make it'],
];

/** The place is often someone's home, so it is shown only to a guest who has said that she may come. */
export function WhenAndWhere({ books, party, withPlace }: Invitation & { withPlace: boolean }): JSX.Element {
  const { type, location, onlineUrl, startsAt } = party;
  const kind = type === 'virtual' ? 'Online' : 'In person';
  const hint = (location ?? onlineUrl) && `. Answer yes or maybe to see ${location ? 'the place' : 'the link'}.`;
  return (
    <div class="card">
      <p>
        <strong>{describeStart(books, startsAt)}</strong>
      </p>
      <p class="muted">
        {kind}
        {!withPlace && hint}
      </p>
      {withPlace && location && <p class="lines">{location}</p>}
      {withPlace && onlineUrl && (
        <a class="button outlined" href={onlineUrl} rel="noreferrer">
          Join online
        </a>
      )}
    </div>
  );
}

export function ResponseChoice({ form, legend }: { form: FormState; legend: string }): JSX.Element {
  const chosen = rsvpResponseField.safeParse(form.values.response).data;
  return (
    <fieldset>
      <legend>{legend}</legend>
      {CHOICES.map(([value, label]) => (
        <label class="choice">
          <input type="radio" name="response" value={value} checked={value === chosen} required />
          {label}
        </label>
      ))}
      {form.errors.response && <p class="error">{form.errors.response}</p>}
    </fieldset>
  );
}

/** A refusal that belongs to no field. */
export function Refusal({ form, message }: { form: FormState; message?: string }): JSX.Element | null {
  if (!message || Object.keys(form.errors).length > 0) return null;
  return (
    <p class="card danger" role="alert">
      {message}
    </p>
  );
}
