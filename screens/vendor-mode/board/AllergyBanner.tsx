import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { listAllergens } from '@trundle/shared/allergenWords';
import type { Order } from '@trundle/shared/api/orders';
import TicketBanner from './TicketBanner';

export default function AllergyBanner({ order: { allergy } }: { order: Order }) {
  if (!allergy) return null;
  const allergenList = listAllergens(allergy.allergens);
  return (
    <TicketBanner
      background="bg-chilli"
      icon={OctagonAlert}
      title={allergenList ? `Allergy: ${allergenList}` : 'Allergy'}
      detail={allergy.details && `“${allergy.details}”`}
    />
  );
}
