import { View } from 'react-native';
import type { Fulfilment, Totals } from '@trundle/shared/api/orders';
import { formatPence } from '@trundle/shared/money';
import Text from '../Text';

function Sum({ label, amount, strong }: { label: string; amount: string; strong?: boolean }) {
  const variant = strong ? 'strong' : 'body';
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={variant}>{label}</Text>
      <Text variant={variant}>{amount}</Text>
    </View>
  );
}

interface Props {
  totals: Totals;
  fulfilment: Fulfilment;
}

/** Sits under an order's lines, and brings its own rule. */
export default function OrderTotals({ totals, fulfilment }: Props) {
  const fee = totals.deliveryFeePence;
  return (
    <View className="gap-1 border-t border-rule py-3">
      {fulfilment === 'delivery' && (
        <>
          <Sum label="Subtotal" amount={formatPence(totals.subtotalPence)} />
          <Sum label="Delivery fee" amount={fee > 0 ? formatPence(fee) : 'Free'} />
        </>
      )}
      <Sum label="Total" amount={formatPence(totals.totalPence)} strong />
    </View>
  );
}
