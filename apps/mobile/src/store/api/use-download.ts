import type { AnyRequest, DownloadedFile, RequestArgs } from '@direct-sales/api-client';
import { useState } from 'react';
import { useShowError } from '../use-show-error';
import { files } from '../../device/files';
import { useAppDispatch } from '../hooks';
import { callAnyRoute } from './call';
import type { DownloadName } from './route-kinds';

interface Download<Name extends DownloadName> {
  /** Opens the phone's share sheet with the file. A browser saves it. */
  share: (...args: RequestArgs<Name>) => void;
  /** For a PDF. */
  print: (...args: RequestArgs<Name>) => void;
  busy: boolean;
}

/** Fetches a route's file and hands it to the phone. A failure shows in a toast. */
export function useDownload<Name extends DownloadName>(name: Name): Download<Name> {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const [busy, setBusy] = useState(false);

  const fetchAnd = (deliver: (file: DownloadedFile) => Promise<void>) => (request?: AnyRequest) => {
    if (busy) return;
    setBusy(true);
    dispatch(callAnyRoute(name, request))
      .then((file) => deliver(file as DownloadedFile))
      .catch(showError)
      .finally(() => setBusy(false));
  };

  return { share: fetchAnd(files.share), print: fetchAnd(files.print), busy } as unknown as Download<Name>;
}
