import type { Party } from '@direct-sales/contract';
import type { CreditRule } from '@direct-sales/domain';
import { Grow, Inline, Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormDate, FormRefusal, FormText, FormTime, Loaded, Screen, useFormField } from '../../components';
import { PARTY_TYPES } from '../../components/parties/labels';
import { PartyField } from '../../components/parties/PartyField';
import { TaxRateField } from '../../components/TaxRateField';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { CreditRuleFields } from './editor/CreditRuleFields';
import { HostsField } from './editor/HostsField';
import { usePartyForm, type Booking } from './editor/use-party-form';

const TYPE_OPTIONS = Object.entries(PARTY_TYPES).map(([value, type]) => ({ value, ...type }));

export function PartyEditorScreen({ route }: ScreenProps<'PartyEditor'>): ReactElement {
  const id = route.params?.partyId;
  const party = useRead('getParty', id ? { params: { id } } : null);
  const defaultRule = useRead('getDefaultCreditRule', id ? null : {});
  return id ? (
    <Loaded read={party} screenTitle="Edit party">
      {(data) => <PartyForm party={data} rule={data.creditRule} />}
    </Loaded>
  ) : (
    <Loaded read={defaultRule} screenTitle="New party">
      {(rule) => <PartyForm rule={rule} booking={route.params} />}
    </Loaded>
  );
}

function PartyForm({ party, rule, booking }: { party?: Party; rule: CreditRule; booking?: Booking }): ReactElement {
  const form = usePartyForm(party, rule, booking);
  const bookedFrom = useFormField(form, 'bookedFromId');
  const taxRate = useFormField(form, 'taxRateId');
  const { hostId, hostName = '' } = booking ?? {};
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <Screen title={party ? 'Edit party' : 'New party'} onSave={form.submit} saving={form.saving}>
      {party?.status === 'completed' && (
        <Notice message="This party is completed. Other hosts or another rule will correct its credit by new entries." />
      )}
      <FormRefusal form={form} />
      <FormText form={form} name="title" label="Party name" autoFocus={!party && !hostId} />
      <FormChoice form={form} name="type" label="Kind" hideLabel options={TYPE_OPTIONS} />
      <Inline align="flex-start">
        <Grow>
          <FormDate form={form} name="day" label="Date" />
        </Grow>
        <Grow>
          <FormTime form={form} name="time" label="Time" />
        </Grow>
      </Inline>
      {type === 'inPerson' ? (
        <FormText key="location" form={form} name="location" label="Place" />
      ) : (
        <FormText key="onlineUrl" form={form} name="onlineUrl" label="Link to join" kind="url" />
      )}
      <HostsField form={form} hosts={party?.hosts ?? (hostId ? [{ contactId: hostId, name: hostName }] : [])} />
      <PartyField
        label="Booked from"
        value={bookedFrom.value}
        error={bookedFrom.error}
        onChange={(earlier) => bookedFrom.onChange(earlier?.id ?? null)}
      />
      <TaxRateField {...taxRate} />
      <CreditRuleFields form={form} />
    </Screen>
  );
}
