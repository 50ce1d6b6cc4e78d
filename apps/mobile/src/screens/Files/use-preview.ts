import type { ImportChoices, ImportResult, ImportPreview } from '@direct-sales/contract';
import { useEffect, useState } from 'react';
import { useShowError } from '../../components';
import { callRoute, useAppDispatch, useWrite } from '../../store';

const LARGE_FILE = { timeoutMs: 180_000 };
const POLL_MS = 400;

export interface PreviewState {
  preview: ImportPreview;
  choices: ImportChoices;
  correct: (change: ImportChoices) => void;
  correcting: boolean;
  apply: () => void;
  /** From 0 to 1, while the file is being applied. */
  progress: number | null;
}

function useProgress(id: string, isApplying: boolean): number | null {
  const dispatch = useAppDispatch();
  const [progress, setProgress] = useState(0);
  useEffect(() => {
    if (!isApplying) return;
    const timer = setInterval(() => {
      dispatch(callRoute('getImportProgress', { params: { id } })).then(
        ({ fraction }) => setProgress((shown) => Math.max(shown, fraction)),
        // The request that applies the file reports any failure.
        () => undefined,
      );
    }, POLL_MS);
    return () => {
      clearInterval(timer);
      setProgress(0);
    };
  }, [dispatch, id, isApplying]);
  return isApplying ? progress : null;
}

/** Another sheet or header row has other columns, and a column belongs to one field. */
function withChange(choices: ImportChoices, change: ImportChoices): ImportChoices {
  if (change.sheet !== undefined) return change;
  if ('headerRow' in change) return { ...choices, ...change, mapping: {}, rows: {} };
  const taken = Object.values(change.mapping ?? {});
  const kept = Object.entries(choices.mapping ?? {}).map(
    ([field, at]) => [field, taken.includes(at) ? null : at] as const,
  );
  return { ...choices, ...change, mapping: { ...Object.fromEntries(kept), ...change.mapping } };
}

/** A file between its preview and its applying. */
export function usePreview(first: ImportPreview, onApplied: (result: ImportResult) => void): PreviewState {
  const [{ preview, choices }, setRead] = useState({ preview: first, choices: {} as ImportChoices });
  const correctImport = useWrite('correctImport');
  const applyImport = useWrite('applyImport');
  const showError = useShowError();
  const params = { id: preview.id };

  return {
    preview,
    choices,
    correct(change) {
      const body = withChange(choices, change);
      correctImport
        .send({ params, body }, LARGE_FILE)
        .then((next) => setRead({ preview: next, choices: body }), showError);
    },
    correcting: correctImport.busy,
    apply: () => void applyImport.send({ params, body: choices }, LARGE_FILE).then(onApplied, showError),
    progress: useProgress(preview.id, applyImport.busy),
  };
}
