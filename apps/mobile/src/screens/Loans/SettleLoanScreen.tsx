import type { Loan } from '@direct-sales/contract';
import { Button, StatusCard, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormRefusal, Loaded, Screen, useAppForm } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useWrite } from '../../store';
import { SettlementFields, settlementFields, toSettlement } from './components/SettlementFields';
import { goodsText, loanTitle } from './wording';

export function SettleLoanScreen({ route }: ScreenProps<'SettleLoan'>): ReactElement {
  const loan = useRead('getLoan', { params: { id: route.params.loanId } });
  return (
    <Loaded read={loan} screenTitle="Settle the loan">
      {(data) => <SettleForm loan={data} />}
    </Loaded>
  );
}

function SettleForm({ loan }: { loan: Loan }): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const settle = useWrite('settleLoan');
  const isLent = loan.direction === 'lent';
  const form = useAppForm({
    schema: settlementFields,
    defaultValues: { others: [], payer: isLent ? 'her' : 'me' },
    async onSubmit(values) {
      await settle.send(
        { params: { id: loan.id }, query: { steps: loan.steps.length }, body: toSettlement(values) },
        { title: `Settling up with ${loan.consultant}` },
      );
      toast('Loan settled', { tone: 'success' });
      navigation.goBack();
    },
  });
  const { others, amountCents } = useWatch({ control: form.control });
  const label = others?.length || amountCents ? 'Settle' : 'Close it for nothing';

  return (
    <Screen title="Settle the loan" footer={<Button label={label} loading={form.saving} onPress={form.submit} />}>
      <FormRefusal form={form} />
      <StatusCard
        title={loanTitle(loan)}
        lines={[`${isLent ? 'She keeps' : 'You keep'} ${goodsText(loan.stillOut) || 'nothing'}`]}
      />
      <SettlementFields form={form} giving={!isLent} />
    </Screen>
  );
}
