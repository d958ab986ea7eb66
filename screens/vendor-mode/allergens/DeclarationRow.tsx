import clsx from 'clsx';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { memo } from 'react';
import { View } from 'react-native';
import { ALLERGEN_LABELS, ALLERGEN_LEVELS, type AllergenLevel } from '@trundle/shared/allergens';
import { kindLabel, LEVEL_LABELS } from '@trundle/shared/allergenWords';
import { ALLERGEN_ICONS } from '../../../components/allergens/allergenIcons';
import Icon from '../../../components/Icon';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import type { AllergenCheckbox } from '../../../utils/vendor-mode/toggleAllergen';

interface Props extends Omit<AllergenCheckbox, 'level'>, Record<AllergenLevel, boolean> {
  onToggle(checkbox: AllergenCheckbox): void;
}

function DeclarationRow({ allergen, kind, onToggle, ...checkedLevels }: Props) {
  const name = kind ? kindLabel(kind) : ALLERGEN_LABELS[allergen];
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-1 py-1">
      <View className={clsx('flex-row items-center gap-1.5', kind && 'pl-3')}>
        <Icon
          as={kind ? CornerDownRight : ALLERGEN_ICONS[allergen]}
          size={18}
          tone={kind ? 'muted' : 'amber'}
        />
        <Text variant={kind ? 'body' : 'label'}>{name}</Text>
      </View>
      <View className="max-w-full flex-row gap-1">
        {ALLERGEN_LEVELS.map(level => {
          const checked = checkedLevels[level];
          return (
            <Tap
              key={level}
              role="checkbox"
              aria-checked={checked}
              aria-label={`${LEVEL_LABELS[level]} ${name}`}
              onPress={() => onToggle({ level, allergen, kind })}
              className={clsx(
                'shrink justify-center rounded-field border px-2',
                checked ? 'border-ink bg-ink' : 'border-rule bg-card',
              )}
            >
              <Text variant="tag" tone={checked ? 'white' : 'body'}>
                {LEVEL_LABELS[level]}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

export default memo(DeclarationRow);
