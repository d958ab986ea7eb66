import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { isJsonEqual, mergeEdits } from '../../utils/vendor-mode/mergeEdits';

/**
 * A form for a record that another device may edit concurrently. Each change to `savedValues` is
 * merged with the unsaved edits. `defaultValues` applies while `savedValues` is undefined.
 */
export function useSyncedForm<Form extends FieldValues>(
  defaultValues: Form,
  savedValues: Form | undefined,
  mergeValues: typeof mergeEdits<Form> = mergeEdits,
) {
  const initialValues = savedValues ?? defaultValues;
  const form = useForm<Form>({ defaultValues: initialValues as DefaultValues<Form> });
  const baseValues = useRef(initialValues);

  useEffect(() => {
    if (!savedValues || isJsonEqual(baseValues.current, savedValues)) return;
    const merged = mergeValues(baseValues.current, form.getValues(), savedValues);
    baseValues.current = savedValues;
    // The first reset sets the values that `isDirty` compares against.
    form.reset(savedValues, { keepIsSubmitted: true });
    form.reset(merged, { keepIsSubmitted: true, keepDefaultValues: true });
  }, [form, mergeValues, savedValues]);

  return form;
}
