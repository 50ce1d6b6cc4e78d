import { Button, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FormText, useAppForm } from '../../../components';
import { useAppDispatch, useServerUrl } from '../../../store';
import { serverChosen } from '../../../store/preferences/slice';

const addressSchema = z.object({
  address: z
    .url({ protocol: /^https?$/, error: 'Enter an address that starts with https:// or http://.' })
    .transform((address) => new URL(address).origin),
});

/** Says which server the app talks to, and lets her name another. */
export function ServerAddress(): ReactElement {
  const serverUrl = useServerUrl();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="server-network"
        label={`Server: ${serverUrl.replace(/^https?:\/\//, '')}`}
        onPress={() => setEditing(true)}
      />
      {editing && <AddressSheet current={serverUrl} onClose={() => setEditing(false)} />}
    </>
  );
}

function AddressSheet({ current, onClose }: { current: string; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const form = useAppForm({
    schema: addressSchema,
    defaultValues: { address: current },
    onSubmit: ({ address }) => {
      dispatch(serverChosen(address));
      onClose();
    },
  });

  return (
    <Sheet visible title="Server" subtitle="Whoever runs your server has its address." onClose={form.guarded(onClose)}>
      <FormText form={form} name="address" label="Server address" kind="url" autoFocus onSubmit={form.submit} />
      <Button label="Use this server" onPress={form.submit} />
    </Sheet>
  );
}
