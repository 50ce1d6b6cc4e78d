import { ApiError } from '@direct-sales/api-client';
import { MAX_IMPORT_BYTES, type ImportKind, type ImportPreview, type ImportUpload } from '@direct-sales/contract';
import { useState } from 'react';
import { files } from '../../device/files';
import { useWrite } from '../../store';

const ROUTES = { products: 'previewProducts', contacts: 'previewContacts', coupons: 'previewCoupons' } as const;

interface Upload {
  choose: (source: ImportUpload['source']) => void;
  /** How much of the file has gone, while it is being sent and read. */
  sent: number | null;
  failure: { filename: string; message: string } | null;
}

/** Lets her pick a file, and has the server preview it. */
export function useUpload(kind: ImportKind, onPreview: (preview: ImportPreview) => void): Upload {
  const { send } = useWrite(ROUTES[kind]);
  const [sent, setSent] = useState<number | null>(null);
  const [failure, setFailure] = useState<Upload['failure']>(null);

  async function upload(source: ImportUpload['source']): Promise<void> {
    let filename = 'The file';
    try {
      const file = await files.pickDocument();
      if (!file) return;
      filename = file.name;
      if (file.size > MAX_IMPORT_BYTES) {
        return setFailure({ filename, message: `A file can be at most ${MAX_IMPORT_BYTES / 2 ** 20} MB.` });
      }
      setFailure(null);
      setSent(0);
      onPreview(await send({ query: { filename, source }, body: file.body }, { onProgress: setSent }));
    } catch (error) {
      setFailure({
        filename,
        message: error instanceof ApiError ? error.message : 'It could not be opened. Choose it again.',
      });
    } finally {
      setSent(null);
    }
  }

  return { choose: (source) => void upload(source), sent, failure };
}
