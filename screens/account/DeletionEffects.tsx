import type { DeletionPreview } from '@trundle/shared/api/account';
import Banner from '../../components/Banner';
import { countOf } from '../../utils/countOf';

/** What deleting would do to live orders and to the person's own vendor. */
export default function DeletionEffects({
  ordersInProgress,
  ordersToCancel,
  vendor,
}: DeletionPreview) {
  if (ordersInProgress > 0) {
    return (
      <Banner
        tone="amber"
        title={`You have ${countOf(ordersInProgress, 'order')} under way`}
        detail="The vendor needs your details and any allergy until you have your food. Come back then, or call them to cancel."
      />
    );
  }
  return (
    <>
      {ordersToCancel > 0 && (
        <Banner
          tone="amber"
          title={`${countOf(ordersToCancel, 'order')} will be cancelled`}
          detail="The money goes back to your card."
        />
      )}
      {vendor && (
        <Banner
          tone="amber"
          title={`${vendor.name} will close down for good`}
          detail={
            vendor.liveOrders > 0
              ? `${countOf(vendor.liveOrders, 'live order')} will be cancelled and refunded, and you lose your menu and takings records.`
              : 'You lose your menu, sessions and takings records.'
          }
        />
      )}
    </>
  );
}
