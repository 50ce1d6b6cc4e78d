import type { ApiRequest } from '@direct-sales/api-client';
import type { Page } from '@direct-sales/contract';
import { callAnyRoute } from '../api/call';
import type { ListName, RowOf } from '../api/route-kinds';
import { useAppDispatch } from '../hooks';
import { clock, selectShop } from './hooks';
import { localRows } from './lists';

/** Gathers every row that a query finds, however few of them a list has drawn: from the copy, or else page by page. */
export function useEveryRow<Name extends ListName>(
  name: Name,
  query: ApiRequest<Name>['query'] & object,
): () => Promise<RowOf<Name>[]> {
  const dispatch = useAppDispatch();
  return async () => {
    const shop = dispatch((_, getState) => selectShop(getState()));
    const copied = shop && localRows(shop, name, { ...query }, Infinity, dispatch(clock()));
    if (copied) return copied as RowOf<Name>[];

    const rows: RowOf<Name>[] = [];
    for (let cursor: string | null | undefined; cursor !== null;) {
      const page = (await dispatch(callAnyRoute(name, { query: { ...query, limit: 200, cursor } }))) as Page<
        RowOf<Name>
      >;
      rows.push(...page.items);
      cursor = page.nextCursor;
    }
    return rows;
  };
}
