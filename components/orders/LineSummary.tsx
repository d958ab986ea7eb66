import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Allergen } from '@trundle/shared/allergens';
import type { OrderLine } from '@trundle/shared/api/orders';
import { formatPence, linePence } from '@trundle/shared/money';
import AllergenTags from '../allergens/AllergenTags';
import Text from '../Text';

interface Props {
  line: OrderLine;
  avoided?: readonly Allergen[];
  children?: ReactNode;
}

/** One line as basket, checkout, tracking and ticket all show it. */
export default function LineSummary({ line, avoided, children }: Props) {
  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="strong" className="min-w-[60%] flex-1">
          {line.qty} × {line.itemName}
        </Text>
        <Text variant="strong">{formatPence(linePence(line))}</Text>
      </View>
      {line.optionNames.length > 0 && (
        <Text>
          {line.qty > 1 ? 'Each with' : 'With'} {line.optionNames.join(', ')}
        </Text>
      )}
      <AllergenTags info={line.allergens} avoided={avoided} />
      {children}
    </View>
  );
}
