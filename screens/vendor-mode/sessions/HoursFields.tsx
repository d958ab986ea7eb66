import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { formatDate, londonDay } from '@trundle/shared/londonTime';
import { sessionSpan } from '@trundle/shared/trading';
import Banner from '../../../components/Banner';
import Section from '../../../components/Section';
import type { SessionDraft } from '../../../utils/vendor-mode/sessionDraft';
import DayField from './DayField';
import TimeField from './TimeField';

export default function HoursFields({ control }: { control: Control<SessionDraft> }) {
  const [day, startTime, endTime] = useWatch({ control, name: ['day', 'startTime', 'endTime'] });
  const { endsAt } = sessionSpan({ day, startTime, endTime });
  return (
    <Section title="When">
      <DayField control={control} />
      <View className="flex-row flex-wrap gap-3">
        <TimeField control={control} name="startTime" label="Starts" />
        <TimeField control={control} name="endTime" label="Ends" />
      </View>
      {londonDay(endsAt) !== day && (
        <Banner tone="slate" title={`This ends the next day, ${formatDate(endsAt)}`} />
      )}
    </Section>
  );
}
