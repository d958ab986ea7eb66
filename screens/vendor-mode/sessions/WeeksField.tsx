import { daysInWeek } from 'date-fns/constants';
import { useController, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { LIMITS } from '@trundle/shared/limits';
import { formatLondon, shiftDay } from '@trundle/shared/londonTime';
import Chip from '../../../components/Chip';
import Text from '../../../components/Text';
import type { SessionDraft } from '../../../utils/vendor-mode/sessionDraft';
import ChipGroup from '../ChipGroup';

const WEEK_COUNTS = [4, 8, 12, 26, LIMITS.repeatWeeks];

export default function WeeksField({ control }: { control: Control<SessionDraft> }) {
  const { field } = useController({ control, name: 'weeks' });
  const lastDay = shiftDay(useWatch({ control, name: 'day' }), (field.value - 1) * daysInWeek);
  return (
    <View className="gap-2 py-3">
      <ChipGroup label="For how many weeks?">
        {WEEK_COUNTS.map(weeks => (
          <Chip
            key={weeks}
            role="radio"
            label={String(weeks)}
            spokenLabel={`${weeks} weeks`}
            selected={weeks === field.value}
            onPress={() => field.onChange(weeks)}
          />
        ))}
      </ChipGroup>
      <Text variant="small">The last is on {formatLondon(lastDay, 'EEEE d MMMM yyyy')}.</Text>
    </View>
  );
}
