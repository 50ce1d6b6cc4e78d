import type { Settings } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { useWrite } from '../../store';

/** A settings form's `onSubmit`: saves, says so, and goes back. */
export function useSaveSettings(): (body: Partial<Settings>) => Promise<void> {
  const navigation = useAppNavigation();
  const toast = useToast();
  const update = useWrite('updateSettings');
  return async (body) => {
    await update.send({ body });
    toast('Settings saved');
    navigation.goBack();
  };
}
