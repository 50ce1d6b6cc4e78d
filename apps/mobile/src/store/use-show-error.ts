import { useToast } from '@direct-sales/ui-kit';
import { useCallback } from 'react';

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : 'That did not work. Try again.';
}

/** Shows a failure in a toast. Made for a promise's `catch`. */
export function useShowError(): (error: unknown) => void {
  const toast = useToast();
  return useCallback((error) => toast(messageOf(error), { tone: 'danger' }), [toast]);
}
