import type { Contact } from '@direct-sales/contract';
import { countOf, formatDecimal, formatMoney, parseMoney } from '@direct-sales/domain';
import { IconButton, KeypadSheet, ListRow, Notice } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { withoutRewards, type CartEditor } from '../../../components/cart';
import { halfPriceUnits, withRewards } from './rewards';

interface Props {
  editor: CartEditor;
  host: Contact | undefined;
}

/** Offers whatever the customer has earned as a host and this cart could still use. */
export function RewardsOffer({ editor: { cart, edit }, host }: Props): ReactElement | null {
  if (!host || cart.lines.length === 0) return null;
  const best = withRewards(cart, host);
  const items = halfPriceUnits(best) - halfPriceUnits(cart);
  const offers = [
    best.creditCents > cart.creditCents && `${formatMoney(best.creditCents)} of host credit`,
    items > 0 && countOf(items, 'half-price item'),
  ].filter(Boolean);
  if (offers.length === 0) return null;

  return (
    <Notice
      tone="success"
      icon="gift-outline"
      message={`${host.name} can use ${offers.join(' and ')}.`}
      action={{ label: 'Apply', onPress: () => edit((now) => withRewards(now, host)) }}
    />
  );
}

/** The rewards that the cart uses. */
export function RewardRows({ editor: { cart, edit, totals }, host }: Props): ReactElement {
  const [typing, setTyping] = useState(false);
  const balanceCents = Math.max(0, host?.creditBalanceCents ?? cart.creditCents);
  const leftCents = balanceCents - totals.creditCents;
  const tooLittle = balanceCents > 0 ? `Only ${formatMoney(balanceCents)} is left` : 'None is left';
  const items = halfPriceUnits(cart);
  const centsOf = (text: string): number => parseMoney(text) ?? 0;

  function setCredit(creditCents: number): void {
    edit((now) => ({ ...now, creditCents }));
    setTyping(false);
  }

  const removeItems = (): void => edit((now) => ({ ...withoutRewards(now), creditCents: now.creditCents }));
  return (
    <>
      {items > 0 && (
        <ListRow
          icon="sale"
          iconTone="success"
          title={countOf(items, 'half-price item')}
          subtitle="Tap a product to choose which."
          trailing={<IconButton icon="close" label="Remove half-price items" tone="neutral" onPress={removeItems} />}
        />
      )}
      {cart.creditCents > 0 && (
        <ListRow
          icon="gift"
          iconTone={leftCents < 0 ? 'warning' : 'success'}
          title="Host credit"
          subtitle={leftCents < 0 ? tooLittle : `${formatMoney(leftCents)} left after this`}
          figure={formatMoney(-totals.creditCents)}
          trailing={<IconButton icon="close" label="Remove host credit" tone="neutral" onPress={() => setCredit(0)} />}
          onPress={() => setTyping(true)}
        />
      )}
      <KeypadSheet
        visible={typing}
        title="Host credit to use"
        prefix="$"
        decimals={2}
        initialValue={formatDecimal(totals.creditCents)}
        hint={`The balance is ${formatMoney(balanceCents)}.`}
        validate={(text) => (centsOf(text) > balanceCents ? `The balance is only ${formatMoney(balanceCents)}.` : null)}
        submitLabel="Done"
        onSubmit={(text) => setCredit(centsOf(text))}
        onClose={() => setTyping(false)}
      />
    </>
  );
}
