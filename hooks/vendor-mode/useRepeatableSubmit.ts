import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSubmit } from '../useSubmit';

/** `useSubmit` with a second action, `submitAndAddAnother`, which passes `addAnother` to `save`. */
export function useRepeatableSubmit<Form extends FieldValues>(
  form: UseFormReturn<Form>,
  save: (values: Form, addAnother: boolean) => Promise<unknown>,
) {
  const shouldAddAnother = useRef(false);
  const submission = useSubmit(form, values => save(values, shouldAddAnother.current));

  function submitForm(addAnother: boolean) {
    shouldAddAnother.current = addAnother;
    return submission.submit();
  }

  return {
    ...submission,
    submit: () => submitForm(false),
    submitAndAddAnother: () => submitForm(true),
  };
}
