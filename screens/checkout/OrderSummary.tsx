import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import type { Fulfilment } from '@trundle/shared/api/orders';
import { totalsOf } from '@trundle/shared/money';
import Card from '../../components/Card';
import OrderAllergens from '../../components/orders/OrderAllergens';
import OrderLines from '../../components/orders/OrderLines';
import OrderTotals from '../../components/orders/OrderTotals';
import { useAppSelector } from '../../hooks/useStore';
import type { Basket } from '../../store/basketRules';
import { selectMyAllergens } from '../../store/myAllergens';
import type { AnswersForm } from './useAnswers';

interface Props {
  form: AnswersForm;
  basket: Basket;
  fulfilment: Fulfilment;
}

function OrderSummary({ form, basket: { lines, vendor }, fulfilment }: Props) {
  const declared = useWatch({ control: form.control, name: 'allergy.allergens' });
  const avoided = [...useAppSelector(selectMyAllergens), ...declared];
  const totals = totalsOf(lines, fulfilment, vendor.deliveryFeePence);
  return (
    <Card flush className="px-4">
      <OrderLines lines={lines} avoided={avoided} />
      <OrderAllergens lines={lines} avoided={avoided} />
      <OrderTotals totals={totals} fulfilment={fulfilment} />
    </Card>
  );
}

export default memo(OrderSummary);
