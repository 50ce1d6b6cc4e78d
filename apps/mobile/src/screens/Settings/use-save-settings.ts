import type { ApiRequest } from '@direct-sales/api-client';
import { useToast } from '@direct-sales/ui-kit';
import type { SendChanges } from '../../components/form/changes';
import { useAppNavigation } from '../../navigation/hooks';
import { useWrite } from '../../store';

/** A settings form's `onSubmit`: saves, says so, and goes back. */
export function useSaveSettings(): (
  settings: ApiRequest<'updateSettings'>['body'],
  sendChanges: SendChanges,
) => Promise<void> {
  const navigation = useAppNavigation();
  const toast = useToast();
  const update = useWrite('updateSettings');
  return async (settings, sendChanges) => {
    await sendChanges(settings, (body) => update.send({ body }));
    toast('Settings saved');
    navigation.goBack();
  };
}
