import { useCallback, useEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';
import type { WriteName } from '../api/route-kinds';
import { useAppDispatch, useAppSelector } from '../hooks';
import type { EntryOf } from './entries';
import type { Entry } from './stored';
import { sendAndAwait } from './writes';

/** The outbox's entries of one route, oldest first. */
export function useOutbox<Name extends WriteName, Memo = unknown>(name: Name): EntryOf<Name, Memo>[] {
  const entries = useAppSelector(({ outbox }) => outbox.entries.filter((entry) => entry.name === name), shallowEqual);
  return entries as EntryOf<Name, Memo>[];
}

/** `sendAndAwait`, for as long as this component is there. */
export function useSendEntry(): (entry: Entry) => Promise<unknown> {
  const dispatch = useAppDispatch();
  const life = useRef(new AbortController());
  useEffect(() => {
    const controller = (life.current = new AbortController());
    return () => controller.abort();
  }, []);
  return useCallback((entry) => dispatch(sendAndAwait(entry, life.current.signal)), [dispatch]);
}
