import { MAX_CREDIT_TIERS } from '@direct-sales/contract';
import { Button, Card, Grow, Inline, SectionHeader } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FormMoney, FormPercent, FormSwitch, FormWholeNumber } from '../../../components';
import type { PartyFormState } from './use-party-form';

/** A new tier starts this far above the one below it, for her to change. */
const TIER_STEP = { thresholdCents: 30_000, percent: 5 };

interface TierProps {
  form: PartyFormState;
  path: 'creditRule' | `creditRule.tiers.${number}`;
}

function TierFields({ form, path }: TierProps): ReactElement {
  return (
    <>
      <Inline align="flex-start">
        <Grow>
          <FormPercent form={form} name={`${path}.percent`} label="Credit" />
        </Grow>
        <Grow>
          <FormMoney form={form} name={`${path}.thresholdCents`} label="Once sales reach" />
        </Grow>
      </Inline>
      <FormWholeNumber form={form} name={`${path}.halfPriceItems`} label="Half-price items" />
    </>
  );
}

export function CreditRuleFields({ form }: { form: PartyFormState }): ReactElement {
  const auto = useWatch({ control: form.control, name: 'creditRule.auto' });
  const tiers = useFieldArray({ control: form.control, name: 'creditRule.tiers' });

  function addTier(): void {
    const rule = form.getValues('creditRule');
    const below = rule.tiers?.at(-1) ?? rule;
    const tier = {
      thresholdCents: below.thresholdCents + TIER_STEP.thresholdCents,
      percent: Math.min(100, Math.floor(below.percent) + TIER_STEP.percent),
      halfPriceItems: below.halfPriceItems,
    };
    tiers.append(tier, { shouldFocus: false });
  }

  return (
    <>
      <SectionHeader plain title="Host credit" />
      <FormSwitch
        form={form}
        name="creditRule.auto"
        label="Work it out automatically"
        hint={auto ? 'The highest tier reached applies to all the party’s sales.' : 'You give credit by hand.'}
      />
      {auto && (
        <>
          <Card title={tiers.fields.length > 0 ? 'Tier 1' : undefined}>
            <TierFields form={form} path="creditRule" />
          </Card>
          {tiers.fields.map(({ id }, index) => (
            <Card key={id} title={`Tier ${index + 2}`} action={{ label: 'Remove', onPress: () => tiers.remove(index) }}>
              <TierFields form={form} path={`creditRule.tiers.${index}`} />
            </Card>
          ))}
          {tiers.fields.length < MAX_CREDIT_TIERS && (
            <Button variant="outlined" icon="plus" label="Add a higher tier" onPress={addTier} />
          )}
        </>
      )}
      <FormMoney
        form={form}
        name="creditRule.bookingCents"
        label="Booking reward"
        hint="For each party booked from this one, once it is completed."
      />
      <FormWholeNumber
        form={form}
        name="creditRule.lifeDays"
        label="Credit lasts (days)"
        hint="Leave it empty for credit that never expires."
      />
      <FormSwitch form={form} name="saveAsDefault" as="checkbox" label="Save as my default" />
    </>
  );
}
