import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import type { Vendor } from '@trundle/shared/api/vendors';
import { formatPence, subtotalOf } from '@trundle/shared/money';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFootRoom } from '../../components/useFootRoom';
import { useAppSelector } from '../../hooks/useStore';
import { selectBasket } from '../../store/basket';
import { quantityOf } from '../../store/basketLines';
import { countOf } from '../../utils/countOf';
import { feeNote } from '../../utils/deliveryWords';

function BasketBar({ vendor }: { vendor: Vendor }) {
  const navigation = useNavigation();
  const footRoom = useFootRoom();
  const basket = useAppSelector(selectBasket);
  const lines = basket?.vendor.id === vendor.id ? basket.lines : [];
  const count = quantityOf(lines);
  useAnnouncement(count > 0 ? `${countOf(count, 'item')} in your basket` : undefined);
  if (count === 0) return null;

  const subtotal = formatPence(subtotalOf(lines));
  const fee = feeNote(vendor);
  return (
    <View className="border-t border-rule bg-paper px-4 pt-3" style={{ paddingBottom: footRoom }}>
      <Tap
        aria-label={['View basket', countOf(count, 'item'), subtotal, fee]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Basket' }, { pop: true })}
        className="min-h-14 flex-row items-center gap-3 rounded-[28px] bg-bottle py-2 pl-3 pr-5"
      >
        <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-saffron px-2">
          <Text variant="strong">{count}</Text>
        </View>
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong" tone="white">
              View basket
            </Text>
            <Text variant="strong" tone="white">
              {subtotal}
            </Text>
          </View>
          {!!fee && (
            <Text variant="small" tone="white" maxFontSizeMultiplier={1.3} className="text-right">
              {fee}
            </Text>
          )}
        </View>
      </Tap>
    </View>
  );
}

export default memo(BasketBar);
