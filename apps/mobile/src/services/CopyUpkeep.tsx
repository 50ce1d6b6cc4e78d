import { useToast } from '@direct-sales/ui-kit';
import { useEffect } from 'react';
import { useAppSelector, useCategories, useRead } from '../store';
import { syncCopy } from '../store/copy/sync';

/** For what changes elsewhere with no event to say so. */
const POLL_MS = 30_000;

/** Keeps the phone's copy current, and with it the recent products, which a picker cannot wait for. */
export function CopyUpkeep(): null {
  const toast = useToast();
  const unsaved = useAppSelector(({ copy }) => copy.unsaved);
  syncCopy.useQuerySubscription(undefined, { pollingInterval: POLL_MS });
  useRead('listRecentProducts');

  // Ahead of her first sale, whose list would otherwise wait for the products to be sorted and their categories found.
  const products = useAppSelector(({ copy: { copy } }) => (copy.whole ? copy.tables.products : null));
  useEffect(() => void products?.sort(), [products]);
  useCategories();

  useEffect(() => {
    if (unsaved) toast('This phone’s storage is full. Keep the app open to sell with no signal.', { tone: 'danger' });
  }, [toast, unsaved]);
  return null;
}
