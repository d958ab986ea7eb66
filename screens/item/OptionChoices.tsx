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
  chosen: readonly string[];
  onToggle(group: OptionGroup, id: string): void;
}

export default function OptionChoices({ group, chosen, onToggle }: Props) {
  const avoided = useAppSelector(selectMyAllergens);
  const [hiding, setHiding] = useState(useAppSelector(selectHideClashes));
  const count = group.options.filter(({ id }) => chosen.includes(id)).length;
  const shown = group.options.filter(
    ({ id, allergens }) => !hiding || chosen.includes(id) || !hasClash(allergens, avoided),
  );
  const hidden = group.options.length - shown.length;
  const full = group.maxChoices > 1 && count >= group.maxChoices;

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
        <Badge label={describeChoiceLimits(group)} solid={count < group.minChoices} />
      </View>
      <RowGroup>
        {shown.map(option => (
          <OptionRow
            key={option.id}
            group={group}
            option={option}
            avoided={avoided}
            checked={chosen.includes(option.id)}
            full={full}
            onToggle={onToggle}
          />
        ))}
        {hidden > 0 && (
          <View className="flex-row items-center gap-3 py-1">
            <Text variant="small" className="flex-1">
              {countOf(hidden, 'option')} hidden for your allergens
            </Text>
            <Button
              look="quiet"
              size="small"
              label="Show"
              spokenLabel={`Show all of ${group.name}`}
              onPress={() => setHiding(false)}
            />
          </View>
        )}
      </RowGroup>
    </View>
  );
}
