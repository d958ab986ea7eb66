import { memo } from 'react';
import { View } from 'react-native';
import type { MenuItem, MenuOption } from '@trundle/shared/api/menu';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { isSoldOut } from '../../../utils/vendor-mode/saleState';
import SoldOutChip from './SoldOutChip';

interface Props {
  item: MenuItem;
  onToggle(part: MenuItem | MenuOption): void;
  onCount(item: MenuItem): void;
}

function StockCard({ item, onToggle, onCount }: Props) {
  const portionsLabel = item.portionsLeft === null ? 'Count portions' : `${item.portionsLeft} left`;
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
        <SoldOutChip
          part={item}
          label={isSoldOut(item) ? 'Sold out' : 'Mark sold out'}
          onPress={() => (item.portionsLeft === 0 ? onCount(item) : onToggle(item))}
        />
      </View>
      {item.groups.map(group => (
        <View key={group.id} className="gap-2 border-t border-rule py-3">
          <Text variant="small">{group.name}</Text>
          <View className="flex-row flex-wrap gap-2">
            {group.options.map(option => (
              <SoldOutChip
                key={option.id}
                part={option}
                label={option.soldOut ? `${option.name} sold out` : option.name}
                onPress={onToggle}
              />
            ))}
          </View>
        </View>
      ))}
    </Card>
  );
}

export default memo(StockCard);
