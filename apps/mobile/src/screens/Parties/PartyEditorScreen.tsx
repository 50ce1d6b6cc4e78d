import type { Party } from '@direct-sales/contract';
import type { CreditRule } from '@direct-sales/domain';
import { Grow, Inline, Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormDate, FormRefusal, FormText, FormTime, Loaded, Screen } from '../../components';
import { PARTY_TYPES } from '../../components/parties/labels';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { CreditRuleFields } from './editor/CreditRuleFields';
import { HostsField } from './editor/HostsField';
import { usePartyForm } from './editor/use-party-form';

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
      {(rule) => <PartyForm rule={rule} />}
    </Loaded>
  );
}

function PartyForm({ party, rule }: { party?: Party; rule: CreditRule }): ReactElement {
  const form = usePartyForm(party, rule);
  const type = useWatch({ control: form.control, name: 'type' });
  return (
    <Screen title={party ? 'Edit party' : 'New party'} onSave={form.submit} saving={form.saving}>
      {party?.status === 'completed' && (
        <Notice message="This party is completed. Other hosts or another rule will correct its credit by new entries." />
      )}
      <FormRefusal form={form} />
      <FormText form={form} name="title" label="Party name" autoFocus={!party} />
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
      <HostsField form={form} hosts={party?.hosts ?? []} />
      <CreditRuleFields form={form} />
    </Screen>
  );
}
