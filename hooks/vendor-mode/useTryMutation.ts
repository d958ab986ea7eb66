import { useCallback } from 'react';
import { useToast } from '../../components/Toast';
import { asFailure } from '../../services/http';

/** For a mutation outside a form: resolves to true on success, or toasts `failureSummary` and the error. */
export function useTryMutation() {
  const toast = useToast();
  return useCallback(
    async (mutation: Promise<{ error?: unknown }>, failureSummary: string) => {
      const { error } = await mutation;
      if (error) toast({ message: `${failureSummary}. ${asFailure(error).message}` });
      return !error;
    },
    [toast],
  );
}
