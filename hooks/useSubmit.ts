import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { asFailure, type Failure } from '../services/http';
import { useServices } from './useServices';

/**
 * Validates a form and saves it, once at a time. When `save` throws a refusal, its messages go beside
 * the text fields of the same names; one that fits no field is given as `failure`. Typing is kept.
 */
export function useSubmit<Form extends FieldValues>(
  form: UseFormReturn<Form>,
  save: (values: Form) => Promise<unknown>,
) {
  const { reportCrash } = useServices();
  const [failure, setFailure] = useState<Failure>();
  const saving = useRef(false);

  async function attempt(values: Form) {
    if (saving.current) return;
    saving.current = true;
    setFailure(undefined);
    try {
      await save(values);
    } catch (error) {
      if (error instanceof Error) reportCrash(error);
      const refusal = asFailure(error);
      const placed = Object.entries(refusal.fields ?? {}).filter(
        ([name]) => typeof form.getValues(name as FieldPath<Form>) === 'string',
      );
      for (const [name, message] of placed)
        form.setError(
          name as FieldPath<Form>,
          { type: refusal.code, message },
          { shouldFocus: true },
        );
      if (placed.length === 0) setFailure(refusal);
    } finally {
      saving.current = false;
    }
  }

  return { submit: () => form.handleSubmit(attempt)(), busy: form.formState.isSubmitting, failure };
}
