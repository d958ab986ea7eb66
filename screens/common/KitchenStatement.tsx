import ChefHat from 'lucide-react-native/icons/chef-hat';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { findMentionedAllergens } from '@trundle/shared/allergyNotes';
import type { Vendor } from '@trundle/shared/api/vendors';
import Fact from '../../components/Fact';
import { useAppSelector } from '../../hooks/useStore';
import { selectMyAllergens } from '../../store/myAllergens';

/** Quotes the vendor's cross-contact statement, as a warning if it mentions an avoided allergen. */
export default function KitchenStatement({ vendor }: { vendor: Pick<Vendor, 'crossContact'> }) {
  const avoided = useAppSelector(selectMyAllergens);
  const mentionsAvoided = findMentionedAllergens(vendor.crossContact).some(allergen =>
    avoided.includes(allergen),
  );
  const quotation = `On cross-contact, the kitchen says: “${vendor.crossContact}”`;
  if (!mentionsAvoided) return <Fact icon={ChefHat}>{quotation}</Fact>;
  return (
    <Fact icon={TriangleAlert} tone="chilli">
      Check this against your list. {quotation}
    </Fact>
  );
}
