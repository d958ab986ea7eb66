import type { Vendor } from '@trundle/shared/api/vendors';
import { formatDistance } from '@trundle/shared/distance';
import { formatPence } from '@trundle/shared/money';

export function deliveryTerms({ deliveryEnabled, deliveryFeePence, deliveryRadiusKm }: Vendor) {
  if (!deliveryEnabled) return 'Collection only';
  const fee = deliveryFeePence > 0 ? formatPence(deliveryFeePence) : 'free';
  return `Collection, or ${fee} delivery within ${formatDistance(deliveryRadiusKm)}`;
}

/** Goes beside any total shown before the customer has picked collection or delivery. */
export const feeNote = ({ deliveryEnabled, deliveryFeePence }: Vendor) =>
  deliveryEnabled && deliveryFeePence > 0
    ? `+ ${formatPence(deliveryFeePence)} if delivered`
    : null;
