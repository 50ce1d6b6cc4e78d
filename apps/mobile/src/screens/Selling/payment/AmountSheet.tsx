import type { SavedCard } from '@direct-sales/contract';
import { describeTender, formatDecimal, formatMoney, parseMoney, type PaymentMethod } from '@direct-sales/domain';
import { CheckboxRow, Chip, ChoiceChips, Inline, KeypadSheet, Text, TextField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PAYMENT_APPS } from '../../../components/order-words';
import { cardName } from '../cards/SavedCardRow';
import { likelyCash, nextShare, readCash } from './amounts';
import type { Tendered } from './use-payments';

interface Props {
  method: PaymentMethod;
  card: SavedCard | undefined;
  cardHolder: string | null;
  leftCents: number;
  /** The even shares that are left to pay; 1 is the rest. */
  shares: number;
  submitLabel?: string;
  onSubmit: (tendered: Tendered) => void;
  onClose: () => void;
}

const SPLITS = [1, 2, 3, 4].map((value) => ({ value, label: value === 1 ? 'The rest' : `÷ ${value}` }));

function submitLabel(method: PaymentMethod, card: SavedCard | undefined): string {
  if (method === 'payLater' || card?.providerRef) return 'Charge';
  return method === 'card' && !card ? 'Enter the card' : 'Record payment';
}

/** Asks for a tender's amount, which starts as all that is left or the next even share. */
export function AmountSheet({ method, card, cardHolder, leftCents, onSubmit, onClose, ...start }: Props): ReactElement {
  const [shares, setShares] = useState(start.shares);
  const [label, setLabel] = useState('');
  const [saveCard, setSaveCard] = useState(false);
  const dueCents = nextShare(leftCents, shares);

  function read(text: string): { amountCents: number; changeCents: number } {
    const cents = parseMoney(text) ?? 0;
    return method === 'cash' ? readCash(cents, dueCents, leftCents) : { amountCents: cents, changeCents: 0 };
  }

  function problemWith(text: string): string | null {
    const { amountCents } = read(text);
    if (amountCents <= 0) return 'Enter an amount above $0.00.';
    return amountCents > leftCents ? `Only ${formatMoney(leftCents)} is left to pay.` : null;
  }

  function outcomeOf(text: string): string {
    const { amountCents, changeCents } = read(text);
    const after = amountCents < leftCents ? `Leaves ${formatMoney(leftCents - amountCents)} to pay` : 'Pays the rest';
    return problemWith(text) ?? (changeCents > 0 ? `Change due ${formatMoney(changeCents)} · ${after}` : after);
  }

  function submit(text: string): void {
    const { amountCents, changeCents } = read(text);
    const input = { method, amountCents, label, saveCard, savedCardId: card?.id };
    onSubmit({ input, changeCents, sharesLeft: amountCents === dueCents ? shares - 1 : 0 });
  }

  return (
    <KeypadSheet
      visible
      title={card ? cardName(card) : describeTender({ method })}
      subtitle={`${formatMoney(leftCents)} left to pay`}
      prefix="$"
      decimals={2}
      initialValue={formatDecimal(dueCents)}
      hint={outcomeOf}
      validate={problemWith}
      submitLabel={start.submitLabel ?? submitLabel(method, card)}
      onSubmit={submit}
      onClose={onClose}
    >
      {(text, setText) => (
        <>
          <ChoiceChips
            label="Split evenly"
            options={SPLITS}
            value={read(text).amountCents === dueCents ? shares : null}
            onChange={(ways) => {
              setShares(ways);
              setText(formatDecimal(nextShare(leftCents, ways)));
            }}
          />
          {method === 'cash' && (
            <Inline wrap>
              <Text variant="caption" tone="secondary">
                Cash given
              </Text>
              {likelyCash(dueCents).map((cents) => (
                <Chip
                  key={cents}
                  label={formatMoney(cents).replace('.00', '')}
                  onPress={() => setText(formatDecimal(cents))}
                />
              ))}
            </Inline>
          )}
          {method === 'check' && (
            <TextField label="Check number (optional)" maxLength={60} value={label} onChange={setLabel} />
          )}
          {method === 'other' && (
            <>
              <TextField label="Paid with" maxLength={60} value={label} onChange={setLabel} />
              <Inline wrap>
                {PAYMENT_APPS.map((app) => (
                  <Chip key={app} label={app} onPress={() => setLabel(app)} />
                ))}
              </Inline>
            </>
          )}
          {method === 'card' && !card && cardHolder && (
            <CheckboxRow
              label="Save this card"
              hint={
                cardHolder === 'self' ? 'For your next wholesale order.' : 'Tick this only if the cardholder agrees.'
              }
              value={saveCard}
              onChange={setSaveCard}
            />
          )}
        </>
      )}
    </KeypadSheet>
  );
}
