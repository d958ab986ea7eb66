import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { memo } from 'react';
import { View } from 'react-native';
import {
  ALLERGEN_LEVELS,
  listsAny,
  type Allergen,
  type AllergenInfo,
  type AllergenLevel,
} from '@trundle/shared/allergens';
import { allergenTags, describeAllergens, LEVEL_LABELS } from '@trundle/shared/allergenWords';
import Badge from '../Badge';
import Text from '../Text';
import { ALLERGEN_ICONS } from './allergenIcons';

interface Props {
  info: AllergenInfo;
  /** Highlighted, with a warning icon instead of their own. */
  avoided?: readonly Allergen[];
  /** Overrides the level labels, such as "Adds" for an option. */
  labels?: Record<AllergenLevel, string>;
}

function getBadgeStyle(allergen: Allergen, level: AllergenLevel, avoided: readonly Allergen[]) {
  if (avoided.includes(allergen))
    return { icon: OctagonAlert, tone: 'chilli', solid: true } as const;
  return { icon: ALLERGEN_ICONS[allergen], tone: level === 'contains' ? 'amber' : 'body' } as const;
}

/** Wrapping tags with text and an icon. They are keyed by index, so that a recycled row reuses its views. */
function AllergenTags({ info, avoided = [], labels = LEVEL_LABELS }: Props) {
  if (!listsAny(info)) {
    return (
      <Text variant="small" tone={info.none ? 'body' : 'chilli'}>
        {describeAllergens(info)}
      </Text>
    );
  }
  return (
    <View className="gap-1">
      {ALLERGEN_LEVELS.filter(level => info[level].length > 0).map(level => (
        <View key={level} className="flex-row flex-wrap items-center gap-1">
          <Text variant="small" tone="body" className="mr-0.5">
            {labels[level]}
          </Text>
          {allergenTags(info[level]).map(({ allergen, label }, index) => (
            <Badge key={index} label={label} {...getBadgeStyle(allergen, level, avoided)} />
          ))}
        </View>
      ))}
    </View>
  );
}

export default memo(AllergenTags);
