import clsx from 'clsx';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { View } from 'react-native';
import type { ChartRow } from '@trundle/shared/allergenChart';
import { hasClash, isDeclared, listsAny, type Allergen } from '@trundle/shared/allergens';
import { describeAllergens } from '@trundle/shared/allergenWords';
import { ADDS_NONE } from '../../utils/allergenPhrase';
import Icon from '../Icon';
import Tap from '../Tap';
import Text from '../Text';
import ChartMark from './ChartMark';

interface Props {
  row: ChartRow;
  avoided?: readonly Allergen[];
  onPress?(row: ChartRow): void;
}

/** An undeclared row gets no cells, because empty ones would read as "none". */
function ChartLine({ row, avoided = [], onPress }: Props) {
  const { name, isOption, allergens, cells } = row;
  const warns = !isDeclared(allergens) || hasClash(allergens, avoided);
  const content = (
    <View className={clsx('gap-1.5 pb-3', !isOption && 'border-t border-rule pt-3')}>
      <View className="flex-row gap-1.5">
        {isOption && <Icon as={CornerDownRight} size={16} tone="muted" />}
        <View className="flex-1">
          <Text variant={isOption ? 'label' : 'strong'}>{name}</Text>
          <Text variant="small" tone={warns ? 'chilli' : 'body'}>
            {isOption && allergens.none ? ADDS_NONE : describeAllergens(allergens)}
          </Text>
        </View>
        {onPress && <Icon as={Pencil} size={16} tone="muted" />}
      </View>
      {listsAny(allergens) && (
        <View aria-hidden className="flex-row gap-px">
          {cells.map(({ allergen, marks: [mark] }) => (
            <View
              key={allergen}
              className={clsx(
                'h-6 flex-1 items-center justify-center',
                avoided.includes(allergen) ? 'bg-chilli-tint' : 'bg-sunken',
              )}
            >
              {mark && <ChartMark level={mark.level} avoided={avoided.includes(allergen)} />}
            </View>
          ))}
        </View>
      )}
    </View>
  );
  return onPress ? <Tap onPress={() => onPress(row)}>{content}</Tap> : content;
}

export default memo(ChartLine);
