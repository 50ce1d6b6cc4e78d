import { wholesaleTargetSchema, type Settings } from '@direct-sales/contract';
import { Button, Card, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormChoice, FormMoney, Screen, useAppForm } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { useUser, useWrite } from '../../store';
import { TargetProgress } from './components/TargetProgress';

const PERIODS = [
  { value: 'month', label: 'Each month' },
  { value: 'quarter', label: 'Each quarter' },
] as const;

export function WholesaleTargetScreen(): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const target = useUser().wholesaleTarget;
  const update = useWrite('updateSettings');
  const bodyOf = (wholesaleTarget: Settings['wholesaleTarget']) => ({ body: { wholesaleTarget } });
  const form = useAppForm({
    schema: wholesaleTargetSchema,
    defaultValues: target ?? { period: 'month' },
    async onSubmit(values) {
      await update.send(bodyOf(values));
      toast('Target saved');
      navigation.goBack();
    },
  });

  function remove(): void {
    form.reset();
    update.run(bodyOf(null), () => {
      toast('Target removed');
      navigation.goBack();
    });
  }

  return (
    <Screen title="Wholesale target" onSave={form.submit} saving={form.saving}>
      {target && (
        <Card flush>
          <TargetProgress />
        </Card>
      )}
      <FormMoney
        form={form}
        name="amountCents"
        label="I want to order"
        hint="Your company’s products on the wholesale orders that you place, after coupons and without tax or shipping."
      />
      <FormChoice form={form} name="period" label="How often" options={PERIODS} />
      {target && <Button variant="outlined" destructive label="Remove target" onPress={remove} />}
    </Screen>
  );
}
