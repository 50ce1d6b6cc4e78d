import { useToast } from '@direct-sales/ui-kit';
import { copyText } from '../device/clipboard';
import { shareText } from '../device/share-text';
import { useShowError } from '../store';

/** Copies or shares text or a link, and tells her when it went to the clipboard. */
export function useShare(): Record<'copy' | 'share', (text: string) => void> {
  const toast = useToast();
  const showError = useShowError();
  return {
    copy: (text) => void copyText(text).then(() => toast('Copied'), showError),
    share: (text) => void shareText(text).then((outcome) => outcome === 'copied' && toast('Copied'), showError),
  };
}
