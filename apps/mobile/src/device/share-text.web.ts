import { copyText } from './clipboard';
import type { ShareText } from './types';

export const shareText: ShareText = async (text) => {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
    await copyText(text);
    return 'copied';
  }
};
