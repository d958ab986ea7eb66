import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import { View } from 'react-native';
import type { MenuItem, MenuOption } from '@trundle/shared/api/menu';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Text from '../../../components/Text';
import { isSoldOut } from '../../../utils/vendor-mode/saleState';

interface Props {
  item: MenuItem;
  onToggle(part: MenuItem | MenuOption): void;
  onCount(item: MenuItem): void;
}

function StockCard({ item, onToggle, onCount }: Props) {
  const portionsLabel = item.portionsLeft === null ? 'Count portions' : `${item.portionsLeft} left`;
  const getSwitchProps = (part: MenuItem | MenuOption) =>
    ({
      role: 'switch',
      spokenLabel: `${part.name} sold out`,
      selected: isSoldOut(part),
      icon: isSoldOut(part) ? Ban : undefined,
    }) as const;

  return (
    <Card flush role="group" aria-label={item.name} className="px-4 pt-3">
      <Text variant="strong">{item.name}</Text>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 pb-3">
        <Button
          label={portionsLabel}
          spokenLabel={`${item.name}: ${portionsLabel}`}
          look="quiet"
          size="small"
          onPress={() => onCount(item)}
          className="-ml-2"
        />
        <Chip
          {...getSwitchProps(item)}
          label={isSoldOut(item) ? 'Sold out' : 'Mark sold out'}
          onPress={() => (item.portionsLeft === 0 ? onCount(item) : onToggle(item))}
        />
      </View>
      {item.groups.map(group => (
        <View key={group.id} className="gap-2 border-t border-rule py-3">
          <Text variant="small">{group.name}</Text>
          <View className="flex-row flex-wrap gap-2">
            {group.options.map(option => (
              <Chip
                key={option.id}
                {...getSwitchProps(option)}
                label={option.soldOut ? `${option.name} sold out` : option.name}
                onPress={() => onToggle(option)}
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

export default memo(StockCard);
