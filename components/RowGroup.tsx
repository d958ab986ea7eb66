import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Card from './Card';

/** A card of rows with a rule between each. */
export default function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card flush className="px-4">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={index > 0 ? 'border-t border-rule' : undefined}>
            {row}
          </View>
        ))}
    </Card>
  );
}
