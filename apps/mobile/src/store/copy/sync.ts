import type { Changes } from '@direct-sales/contract';
import { api } from '../api/api';
import type { Services } from '../services';
import { withChanges } from './copy';
import { COPIED_LISTS } from './lists';
import { copyAdvanced, type CopyState } from './slice';

/** A page of a first sync is about a megabyte. */
const PAGE_TIMEOUT_MS = 60_000;

/** Brings the copy up to date. As a query, it runs again whenever reads go stale. It gives her settings if they changed. */
export const { syncCopy } = api.injectEndpoints({
  endpoints: (build) => ({
    syncCopy: build.query<Changes['settings'], undefined>({
      providesTags: [...COPIED_LISTS, 'getInventoryItem'].map((id) => ({ type: 'read', id })),
      async queryFn(_arg, { dispatch, getState, extra }, _options, baseQuery) {
        const { unseen, copy: start } = (getState() as { copy: CopyState }).copy;
        let copy = start;
        let settings: Changes['settings'] = null;
        for (;;) {
          const options = copy.whole ? undefined : { timeoutMs: PAGE_TIMEOUT_MS };
          const { data, error } = await baseQuery({ name: 'listChanges', query: { since: copy.cursor }, options });
          const changes = data as Changes | undefined;
          if (changes) {
            copy = withChanges(copy, changes);
            settings = changes.settings ?? settings;
            dispatch(copyAdvanced({ copy, seen: changes.more ? 0 : unseen.length }));
            if (changes.more) continue;
          }
          void (extra as Services).copyStorage?.save(copy);
          return error ? { error } : { data: settings };
        }
      },
    }),
  }),
}).endpoints;
