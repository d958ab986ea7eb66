import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import type { FieldRule } from '@trundle/shared/fields/rule';
import Field, { type FieldProps } from './Field';

interface Props<Form extends FieldValues> extends FieldProps {
  control: Control<Form>;
  name: FieldPath<Form>;
  rule: FieldRule<unknown>;
}

/** A field of a react-hook-form form. The form holds the text as typed; `clean` gives its value. */
export default function FormField<Form extends FieldValues>({
  control,
  name,
  rule,
  ...props
}: Props<Form>) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => rule(text).error },
  });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
