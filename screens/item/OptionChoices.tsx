import { useState } from 'react';
import { View } from 'react-native';
import { hasClash } from '@trundle/shared/allergens';
import type { OptionGroup } from '@trundle/shared/api/menu';
import { describeChoiceLimits } from '@trundle/shared/menuRules';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectHideClashes, selectMyAllergens } from '../../store/myAllergens';
import { isPickOne } from '../../utils/choosing';
import { countOf } from '../../utils/countOf';
import OptionRow from './OptionRow';

interface Props {
  group: OptionGroup;
  selectedIds: readonly string[];
  onToggle(group: OptionGroup, id: string): void;
}

export default function OptionChoices({ group, selectedIds, onToggle }: Props) {
  const avoided = useAppSelector(selectMyAllergens);
  const [hideClashes, setHideClashes] = useState(useAppSelector(selectHideClashes));
  const selectedCount = group.options.filter(({ id }) => selectedIds.includes(id)).length;
  const visibleOptions = group.options.filter(
    ({ id, allergens }) =>
      !hideClashes || selectedIds.includes(id) || !hasClash(allergens, avoided),
  );
  const hiddenCount = group.options.length - visibleOptions.length;
  const isGroupFull = group.maxChoices > 1 && selectedCount >= group.maxChoices;

  return (
    <View
      role={isPickOne(group) ? 'radiogroup' : 'group'}
      aria-label={group.name}
      className="gap-2"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={3} variant="heading">
          {group.name}
        </Text>
        <Badge label={describeChoiceLimits(group)} solid={selectedCount < group.minChoices} />
      </View>
      <RowGroup>
        {visibleOptions.map(option => (
          <OptionRow
            key={option.id}
            group={group}
            option={option}
            avoided={avoided}
            checked={selectedIds.includes(option.id)}
            isGroupFull={isGroupFull}
            onToggle={onToggle}
          />
        ))}
        {hiddenCount > 0 && (
          <View className="flex-row items-center gap-3 py-1">
            <Text variant="small" className="flex-1">
              {countOf(hiddenCount, 'option')} hidden for your allergens
            </Text>
            <Button
              look="quiet"
              size="small"
              label="Show"
              spokenLabel={`Show all of ${group.name}`}
              onPress={() => setHideClashes(false)}
            />
          </View>
        )}
      </RowGroup>
    </View>
  );
}
