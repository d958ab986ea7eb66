import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { formatDay } from '@trundle/shared/londonTime';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import type { SessionDraft } from '../../../utils/vendor-mode/sessionDraft';
import PickerField from '../PickerField';

interface Props {
  control: Control<SessionDraft>;
  name: 'day' | 'startTime' | 'endTime';
  label: string;
}

// Changing `day` or either time clears a server error on `startTime` and `endTime`.
const RULES = { deps: ['startTime', 'endTime'] as Props['name'][] };

export default function DateTimeField({ control, name, label }: Props) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name, rules: RULES });
  const [isPickerOpen, setPickerOpen] = useState(false);
  const now = useNow();
  const isDay = name === 'day';

  function pickValue(value: string) {
    setPickerOpen(false);
    field.onChange(value);
  }

  return (
    <>
      <PickerField
        label={label}
        value={isDay ? formatDay(field.value, now) : field.value}
        error={fieldState.error?.message}
        onPress={() => setPickerOpen(true)}
        className={isDay ? undefined : 'w-[7rem] grow'}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode={isDay ? 'date' : 'time'}
          title={label}
          value={field.value}
          onPick={pickValue}
          onCancel={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
