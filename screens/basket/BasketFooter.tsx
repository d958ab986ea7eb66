import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { hasClash } from '@trundle/shared/allergens';
import { formatPence, totalsOf } from '@trundle/shared/money';
import { amountProblem } from '@trundle/shared/orderCheck';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useAppSelector } from '../../hooks/useStore';
import type { Basket } from '../../store/basketRules';
import { selectOnline } from '../../store/connection';
import { selectMyAllergens } from '../../store/myAllergens';
import { feeNote } from '../../utils/deliveryWords';
import { takesOrders } from '../../utils/sessionChoice';

export default function BasketFooter({ basket, now }: { basket: Basket; now: number }) {
  const { vendor, session, lines, changes } = basket;
  const navigation = useNavigation();
  const isOnline = useAppSelector(selectOnline);
  const avoided = useAppSelector(selectMyAllergens);
  const totals = totalsOf(lines, 'collection', vendor.deliveryFeePence);
  const hasClashingLine = lines.some(line => hasClash(line.allergens, avoided));
  const fee = feeNote(vendor);

  function getCheckoutBlocker() {
    if (changes.length > 0) return 'Check what has changed first';
    if (!takesOrders(vendor, session, now)) return 'Not available for this day and pitch';
    if (!isOnline) return 'You need a connection to order';
    return amountProblem(totals, vendor.minOrderPence) ?? undefined;
  }
  const blocker = getCheckoutBlocker();
  useAnnouncement(useIsFocused() ? blocker : undefined);

  return (
    <>
      {!!blocker && (
        <Text variant="label" tone="amber" maxFontSizeMultiplier={1.3}>
          {blocker}
        </Text>
      )}
      {!blocker && hasClashingLine && (
        <Text variant="label" tone="chilli" maxFontSizeMultiplier={1.3}>
          This order has something on your allergen list
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        <View accessible className="max-w-full">
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            Subtotal {formatPence(totals.subtotalPence)}
          </Text>
          {!!fee && (
            <Text variant="small" maxFontSizeMultiplier={1.3}>
              {fee}
            </Text>
          )}
        </View>
        <Button
          label="Checkout"
          disabled={!!blocker}
          onPress={() => navigation.navigate('Checkout')}
          className="grow"
        />
      </View>
    </>
  );
}
