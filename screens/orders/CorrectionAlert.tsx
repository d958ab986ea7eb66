import type { Order } from '@trundle/shared/api/orders';
import Banner from '../../components/Banner';
import type { Action } from '../../components/Button';
import { allergenPhrase } from '../../utils/allergenPhrase';

export default function CorrectionAlert({ order, cancel }: { order: Order; cancel?: Action }) {
  const additions = order.corrections.map(
    ({ lineIndex, added }) => `${order.lines[lineIndex]?.itemName} ${allergenPhrase(added)}.`,
  );
  return (
    <Banner
      tone="chilli"
      title={`${order.vendor.name} has corrected the allergens in your order`}
      detail={[...new Set(additions)].join(' ')}
      action={cancel}
    />
  );
}
