import { useState } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { useServices } from '../../../hooks/useServices';
import type { SessionDraft } from '../../../utils/vendor-mode/sessionDraft';
import PickerField from '../PickerField';

interface Props {
  control: Control<SessionDraft>;
  name: 'startTime' | 'endTime';
  label: string;
}

/** Changing the day or either time clears a server error on all three fields. */
export const HOURS_RULES: { deps: FieldPath<SessionDraft>[] } = {
  deps: ['day', 'startTime', 'endTime'],
};

export default function TimeField({ control, name, label }: Props) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name, rules: HOURS_RULES });
  const [isPickerOpen, setPickerOpen] = useState(false);

  function pickTime(time: string) {
    setPickerOpen(false);
    field.onChange(time);
  }

  return (
    <>
      <PickerField
        label={label}
        value={field.value}
        error={fieldState.error?.message}
        onPress={() => setPickerOpen(true)}
        className="grow basis-scaled-28"
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={field.value}
          onPick={pickTime}
          onCancel={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
