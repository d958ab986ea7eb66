import Ban from 'lucide-react-native/icons/ban';
import type { Order } from '@trundle/shared/api/orders';
import { whyItEndedForVendor } from '@trundle/shared/orderWords';
import TicketBanner from './TicketBanner';

export default function CancelledBanner({ order }: { order: Order }) {
  return (
    <TicketBanner
      background="bg-ink"
      icon={Ban}
      title="Cancelled: don't make it"
      detail={whyItEndedForVendor(order)}
    />
  );
}
