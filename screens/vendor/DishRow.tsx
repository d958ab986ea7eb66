import clsx from 'clsx';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import type { Allergen } from '@trundle/shared/allergens';
import type { MenuItem } from '@trundle/shared/api/menu';
import { isItemOnSale } from '@trundle/shared/menuRules';
import { formatPence } from '@trundle/shared/money';
import AllergenTags from '../../components/allergens/AllergenTags';
import Badge from '../../components/Badge';
import Fact from '../../components/Fact';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectDishCount } from '../../store/basket';
import { dishWarnings } from '../../utils/choosing';

interface Props {
  item: MenuItem;
  avoided: readonly Allergen[];
  onOpen(item: MenuItem): void;
}

const FEW_PORTIONS = 10;

const WARNING_LOOKS = {
  clash: { icon: OctagonAlert, tone: 'chilli' },
  care: { icon: TriangleAlert, tone: 'amber' },
  note: { icon: Info, tone: 'muted' },
} as const;

function DishRow({ item, avoided, onOpen }: Props) {
  const inBasket = useAppSelector(state => selectDishCount(state, item.id));
  const onSale = isItemOnSale(item);
  const few = onSale && item.portionsLeft !== null && item.portionsLeft <= FEW_PORTIONS;
  const warnings = dishWarnings(item, avoided);
  const tone = onSale ? 'ink' : 'muted';
  return (
    <Tap
      onPress={() => onOpen(item)}
      className={clsx(
        'gap-2 rounded-card border p-4',
        onSale ? 'bg-card' : 'bg-paper',
        warnings[0]?.level === 'clash' ? 'border-chilli' : 'border-rule',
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
      {warnings.map(({ level, words }, index) => (
        <Fact key={index} {...WARNING_LOOKS[level]}>
          {words}
        </Fact>
      ))}
      {(!onSale || few || inBasket > 0) && (
        <View className="flex-row flex-wrap gap-1">
          {!onSale && <Badge label="Sold out" solid />}
          {few && <Badge label={`Only ${item.portionsLeft} left`} tone="slate" />}
          {inBasket > 0 && (
            <Badge label={`${inBasket} in your basket`} icon={ShoppingBasket} tone="bottle" />
          )}
        </View>
      )}
    </Tap>
  );
}

export default memo(DishRow);
