import clsx from 'clsx';
import { View } from 'react-native';
import type { AllergenLevel } from '@trundle/shared/allergens';

/** A disc for "contains" and a ring for "may contain". */
export default function ChartMark({ level, avoided }: { level: AllergenLevel; avoided?: boolean }) {
  return (
    <View
      className={clsx(
        'h-3 w-3 rounded-full border-2',
        avoided ? 'border-chilli' : 'border-ink',
        level === 'contains' && (avoided ? 'bg-chilli' : 'bg-ink'),
      )}
    />
  );
}
