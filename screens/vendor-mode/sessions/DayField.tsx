import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { daysInWeek } from 'date-fns/constants';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { formatDate, formatLondon, londonDay, shiftDay } from '@trundle/shared/londonTime';
import Chip from '../../../components/Chip';
import { useNow } from '../../../hooks/useNow';
import { useServices } from '../../../hooks/useServices';
import type { SessionDraft } from '../../../utils/vendor-mode/sessionDraft';
import ChipGroup from '../ChipGroup';
import { HOURS_RULES } from './TimeField';

/** A chip for each of the next seven days, and a date picker for any other. */
export default function DayField({ control }: { control: Control<SessionDraft> }) {
  const { DateTimePicker } = useServices();
  const { field } = useController({ control, name: 'day', rules: HOURS_RULES });
  const [isPickerOpen, setPickerOpen] = useState(false);
  const today = londonDay(useNow());
  const days = Array.from({ length: daysInWeek }, (_, offset) => shiftDay(today, offset));

  function pickDay(day: string) {
    setPickerOpen(false);
    field.onChange(day);
  }

  return (
    <>
      <ChipGroup label="Day">
        {days.map(day => (
          <Chip
            key={day}
            role="radio"
            label={day === today ? 'Today' : formatLondon(day, 'EEE d')}
            selected={day === field.value}
            onPress={() => pickDay(day)}
          />
        ))}
        <Chip
          role="radio"
          icon={CalendarDays}
          label={days.includes(field.value) ? 'Later' : formatDate(field.value)}
          selected={!days.includes(field.value)}
          onPress={() => setPickerOpen(true)}
        />
      </ChipGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Day"
          value={field.value}
          onPick={pickDay}
          onCancel={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
