import { STATUS_LABELS, type OrderStatus } from '@trundle/shared/orderStatus';
import type { StatusTone } from '../../theme/colours';
import Badge from '../Badge';

const LOOKS: Record<OrderStatus, { tone: StatusTone; solid?: boolean }> = {
  pending_payment: { tone: 'body' },
  placed: { tone: 'slate' },
  accepted: { tone: 'bottle' },
  ready: { tone: 'bottle', solid: true },
  out_for_delivery: { tone: 'bottle', solid: true },
  completed: { tone: 'body' },
  rejected: { tone: 'chilli' },
  cancelled: { tone: 'chilli' },
};

export default function OrderStatusBadge({ status }: { status: OrderStatus }) {
  return <Badge label={STATUS_LABELS[status]} {...LOOKS[status]} />;
}
