import { ApiError } from '@direct-sales/api-client';
import { useToast } from '@direct-sales/ui-kit';
import { useCallback } from 'react';

export function messageOf(error: unknown): string {
  return error instanceof Error && error.message ? error.message : 'That did not work. Try again.';
}

/** The write's screen has closed and the outbox goes on, whose banner says so for just as long as that is true. */
export function isLeftToOutbox(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'waiting';
}

/** Shows a failure in a toast. Made for a promise's `catch`. */
export function useShowError(): (error: unknown) => void {
  const toast = useToast();
  return useCallback(
    (error) => {
      if (!isLeftToOutbox(error)) toast(messageOf(error), { tone: 'danger' });
    },
    [toast],
  );
}
