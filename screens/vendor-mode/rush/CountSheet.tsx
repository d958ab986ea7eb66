import { useForm } from 'react-hook-form';
import type { FieldRule } from '@trundle/shared/fields/rule';
import Button from '../../../components/Button';
import FormField from '../../../components/forms/FormField';
import { KEYBOARDS } from '../../../components/forms/keyboards';
import Sheet from '../../../components/Sheet';
import { useSubmit } from '../../../hooks/useSubmit';
import { clean } from '../../../utils/clean';
import SaveButton from '../SaveButton';

interface Props {
  title: string;
  label: string;
  hint: string;
  clearLabel: string;
  rule: FieldRule<number | null>;
  value: number | null;
  onSave(value: number | null): Promise<unknown>;
  onClose(): void;
}

/** Edits a nullable integer. The `clearLabel` button saves null. */
export default function CountSheet({ title, clearLabel, value, onSave, onClose, ...field }: Props) {
  const form = useForm({ defaultValues: { count: String(value ?? '') } });
  const submission = useSubmit(form, ({ count }) => onSave(clean(field.rule, count)).then(onClose));

  function clearCount() {
    form.setValue('count', '');
    return submission.submit();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <SaveButton {...submission}>
          {value !== null && (
            <Button label={clearLabel} look="secondary" onPress={clearCount} className="grow" />
          )}
        </SaveButton>
      }
    >
      <FormField
        control={form.control}
        name="count"
        {...field}
        {...KEYBOARDS.whole}
        selectTextOnFocus
        onSubmitEditing={submission.submit}
      />
    </Sheet>
  );
}
