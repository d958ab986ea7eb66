import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatPence, totalsOf } from '@trundle/shared/money';
import { amountProblem } from '@trundle/shared/orderCheck';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import type { Basket } from '../../store/basketRules';
import { selectOnline } from '../../store/connection';
import { feeNote } from '../../utils/deliveryWords';
import { takesOrders } from '../../utils/sessionChoice';

export default function BasketFooter({
  basket: { vendor, session, lines, changes },
  now,
}: {
  basket: Basket;
  now: number;
}) {
  const navigation = useNavigation();
  const online = useAppSelector(selectOnline);
  const totals = totalsOf(lines, 'collection', vendor.deliveryFeePence);
  const problem =
    changes.length > 0
      ? 'Check what has changed first'
      : amountProblem(totals, vendor.minOrderPence);
  const fee = feeNote(vendor);
  return (
    <>
      {!!problem && (
        <Text variant="label" tone="amber" aria-live="polite" maxFontSizeMultiplier={1.3}>
          {problem}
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
          disabled={!online || !!problem || !takesOrders(vendor, session, now)}
          onPress={() => navigation.navigate('Checkout')}
          className="grow"
        />
      </View>
    </>
  );
}
