import { routes } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { Button, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormText, useAppForm } from '../../../components';
import { useWrite } from '../../../store';
import { useShowChange } from '../use-show-change';

const schema = routes.updateOrder.body.pick({ address: true, note: true, confirmationNumber: true });

/** What can still change on an order whose prices are frozen. */
export function OrderDetailsSheet({ order, onClose }: { order: Order; onClose: () => void }): ReactElement {
  const { id, kind, address, note, confirmationNumber, lines } = order;
  const update = useWrite('updateOrder');
  const showChange = useShowChange();
  const form = useAppForm({
    schema,
    defaultValues: { address, note, confirmationNumber },
    onSubmit: (details, sendChanges) =>
      sendChanges(details, (body) => update.send({ params: { id }, body }))
        .then(showChange('Details saved'))
        .then(onClose),
  });

  return (
    <Sheet visible title="Order details" onClose={form.guarded(onClose)}>
      {kind === 'customer' && <FormText form={form} name="address" label="Delivery address" multiline />}
      {(kind === 'wholesale' || lines.some((line) => line.fulfillment === 'dropship')) && (
        <FormText
          form={form}
          name="confirmationNumber"
          label="Confirmation number"
          kind="code"
          hint="From the company."
        />
      )}
      <FormText form={form} name="note" label="Note" multiline />
      <FormRefusal form={form} />
      <Button label="Save details" loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
