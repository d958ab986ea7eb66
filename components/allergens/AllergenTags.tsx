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
  /** These stand out, with a warning sign in place of their own icon. */
  avoided?: readonly Allergen[];
  /** Other words for the two levels, such as "Adds" on an option. */
  labels?: Record<AllergenLevel, string>;
}

/** The one way that allergens are drawn: in words with an icon, wrapping and never cut off. */
function AllergenTags({ info, avoided = [], labels = LEVEL_LABELS }: Props) {
  if (!listsAny(info)) {
    return (
      <Text variant="small" tone={info.none ? 'muted' : 'chilli'}>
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
          {allergenTags(info[level]).map(({ allergen, label }) =>
            avoided.includes(allergen) ? (
              <Badge key={allergen} label={label} icon={OctagonAlert} tone="chilli" solid />
            ) : (
              <Badge
                key={allergen}
                label={label}
                icon={ALLERGEN_ICONS[allergen]}
                tone={level === 'contains' ? 'amber' : 'body'}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

export default memo(AllergenTags);
