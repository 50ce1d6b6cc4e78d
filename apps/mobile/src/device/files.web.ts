import type { DownloadedFile } from '@direct-sales/api-client';
import type { Files, PickedFile } from './types';

const ADDRESS_LIFETIME_MS = 60_000;

function pick(accept: string, capture?: 'environment'): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
    if (capture) input.setAttribute('capture', capture);
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { name: file.name, uri: URL.createObjectURL(file), size: file.size, body: file } : null);
    };
    document.body.append(input);
    input.click();
  });
}

function addressOf({ bytes, mediaType }: DownloadedFile): string {
  const address = URL.createObjectURL(new Blob([bytes], { type: mediaType }));
  setTimeout(() => URL.revokeObjectURL(address), ADDRESS_LIFETIME_MS);
  return address;
}

async function save(file: DownloadedFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: addressOf(file), download: file.name }).click();
}

export const files: Files = {
  pickDocument: () => pick(''),
  pickMedia: (kind) => pick(kind === 'images' ? 'image/*' : 'video/*'),
  takePhoto: () => pick('image/*', 'environment'),
  share: save,
  async print(pdf) {
    // The browser's own viewer has the Print button. Where a new tab is blocked, she gets the file.
    if (!window.open(addressOf(pdf))) await save(pdf);
  },
};
