import clsx from 'clsx';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { memo } from 'react';
import { View } from 'react-native';
import type { Allergen } from '@trundle/shared/allergens';
import type { MenuItem } from '@trundle/shared/api/menu';
import { isItemOnSale } from '@trundle/shared/menuRules';
import { formatPence } from '@trundle/shared/money';
import AllergenTags from '../../components/allergens/AllergenTags';
import DishWarnings from '../../components/allergens/DishWarnings';
import Badge from '../../components/Badge';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectDishCount } from '../../store/basket';
import { listDishWarnings } from '../../utils/dishWarnings';

interface Props {
  item: MenuItem;
  avoided: readonly Allergen[];
  onOpen(item: MenuItem): void;
}

const LOW_STOCK_THRESHOLD = 10;

function DishRow({ item, avoided, onOpen }: Props) {
  const basketQuantity = useAppSelector(state => selectDishCount(state, item.id));
  const isOnSale = isItemOnSale(item);
  const isLowStock =
    isOnSale && item.portionsLeft !== null && item.portionsLeft <= LOW_STOCK_THRESHOLD;
  const warnings = listDishWarnings(item, avoided);
  const tone = isOnSale ? 'ink' : 'muted';
  return (
    <Tap
      onPress={() => onOpen(item)}
      className={clsx(
        'gap-2 rounded-card border p-4',
        isOnSale ? 'bg-card' : 'bg-paper',
        warnings[0]?.severity === 'clash' ? 'border-chilli' : 'border-rule',
      )}
    >
      <View className="gap-0.5">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong" tone={tone} className="min-w-[60%] flex-1">
            {item.name}
          </Text>
          <Text variant="strong" tone={tone}>
            {formatPence(item.pricePence)}
          </Text>
        </View>
        {!!item.description && (
          <Text variant="small" numberOfLines={3}>
            {item.description}
          </Text>
        )}
      </View>
      <AllergenTags info={item.allergens} avoided={avoided} />
      <DishWarnings warnings={warnings} />
      {(!isOnSale || isLowStock || basketQuantity > 0) && (
        <View className="flex-row flex-wrap gap-1">
          {!isOnSale && <Badge label="Sold out" solid />}
          {isLowStock && <Badge label={`Only ${item.portionsLeft} left`} tone="slate" />}
          {basketQuantity > 0 && (
            <Badge label={`${basketQuantity} in your basket`} icon={ShoppingBasket} tone="bottle" />
          )}
        </View>
      )}
    </Tap>
  );
}

export default memo(DishRow);
