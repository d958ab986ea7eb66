import { listAllergens } from '@trundle/shared/allergenWords';
import type { Order } from '@trundle/shared/api/orders';
import { isLive } from '@trundle/shared/orderStatus';
import Banner from '../../components/Banner';
import { formatDayAndTime } from '../../components/orders/orderPhrases';
import { useAnnouncement } from '../../components/useAnnouncement';

export default function AllergyReceipt({
  order: { allergy, allergySeenAt, status },
  now,
}: {
  order: Order;
  now: number;
}) {
  const seen = allergySeenAt
    ? `The kitchen saw your allergy ${formatDayAndTime(allergySeenAt, now)}`
    : undefined;
  useAnnouncement(seen);
  if (!allergy) return null;
  const detail = [listAllergens(allergy.allergens), allergy.details].filter(Boolean).join('\n');
  if (seen) return <Banner tone="bottle" title={seen} detail={detail} />;
  return isLive(status) ? (
    <Banner tone="amber" title="The kitchen hasn't seen your allergy yet" detail={detail} />
  ) : (
    <Banner
      tone="body"
      title="The order ended before the kitchen confirmed your allergy"
      detail={detail}
    />
  );
}
