import { useWatch } from 'react-hook-form';
import Card from '../../components/Card';
import OrderAllergens from '../../components/orders/OrderAllergens';
import OrderLines from '../../components/orders/OrderLines';
import OrderTotals from '../../components/orders/OrderTotals';
import { useAppSelector } from '../../hooks/useStore';
import { selectMyAllergens } from '../../store/myAllergens';
import type { CheckoutState } from './useCheckout';

export default function OrderSummary({
  checkout: { form, basket, totals, delivery },
}: {
  checkout: CheckoutState;
}) {
  const declared = useWatch({ control: form.control, name: 'allergy.allergens' });
  const avoided = [...useAppSelector(selectMyAllergens), ...declared];
  return (
    <Card flush className="px-4">
      <OrderLines lines={basket.lines} avoided={avoided} />
      <OrderAllergens lines={basket.lines} avoided={avoided} />
      <OrderTotals totals={totals} fulfilment={delivery.fulfilment} />
    </Card>
  );
}
