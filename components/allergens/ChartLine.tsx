import Pencil from 'lucide-react-native/icons/pencil';
import { memo } from 'react';
import { View } from 'react-native';
import type { ChartRow } from '@trundle/shared/allergenChart';
import { isDeclared, listsAny, type Allergen } from '@trundle/shared/allergens';
import { describeAllergens, describeOptionAllergens } from '@trundle/shared/allergenWords';
import Icon from '../Icon';
import Tap from '../Tap';
import Text from '../Text';
import ChartCells from './ChartCells';
import ClashNote from './ClashNote';

interface Props {
  row: ChartRow;
  avoided: readonly Allergen[];
  onPress?(row: ChartRow): void;
}

/**
 * An option names its dish, which may be outside the viewport. An undeclared row has no cells,
 * because empty cells would read as "none".
 */
function ChartLine({ row, avoided, onPress }: Props) {
  const { name, itemName, isOption, allergens } = row;
  const className = isOption ? 'gap-1.5 pb-3' : 'gap-1.5 border-t border-rule py-3';
  const content = (
    <>
      <View className={onPress ? 'pr-6' : undefined}>
        <Text variant={isOption ? 'label' : 'strong'}>
          {isOption ? `+ ${name}` : name}
          {isOption && <Text variant="small"> on {itemName}</Text>}
        </Text>
        <Text variant="small" tone={isDeclared(allergens) ? 'body' : 'chilli'}>
          {isOption ? describeOptionAllergens(allergens) : describeAllergens(allergens)}
        </Text>
        {onPress && (
          <View className="absolute right-0 top-0.5">
            <Icon as={Pencil} size={16} tone="muted" />
          </View>
        )}
      </View>
      <ClashNote info={allergens} avoided={avoided} />
      {listsAny(allergens) && <ChartCells allergens={allergens} avoided={avoided} />}
    </>
  );
  if (onPress) {
    return (
      <Tap onPress={() => onPress(row)} className={className}>
        {content}
      </Tap>
    );
  }
  return (
    <View accessible role="group" className={className}>
      {content}
    </View>
  );
}

export default memo(ChartLine);
