import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { RowContentProps } from '../../components/RowContent';
import SwitchRow from '../../components/SwitchRow';

interface Props<Form extends FieldValues> extends RowContentProps {
  control: Control<Form>;
  name: FieldPathByValue<Form, boolean>;
}

export default function FormSwitch<Form extends FieldValues>({
  control,
  name,
  ...content
}: Props<Form>) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...content} />;
}
