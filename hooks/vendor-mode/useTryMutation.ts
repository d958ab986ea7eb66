import { useCallback } from 'react';
import { useToast } from '../../components/Toast';
import { asFailure } from '../../services/http';

/** For a mutation outside a form: shows its error in a toast, and resolves to true on success. */
export function useTryMutation() {
  const toast = useToast();
  return useCallback(
    async (mutation: Promise<{ error?: unknown }>) => {
      const { error } = await mutation;
      if (error) toast({ message: asFailure(error).message });
      return !error;
    },
    [toast],
  );
}
