import ChefHat from 'lucide-react-native/icons/chef-hat';
import type { Vendor } from '@trundle/shared/api/vendors';
import Fact from '../../components/Fact';

/** The vendor's own words on cross-contact, marked as theirs. */
export default function KitchenStatement({ vendor }: { vendor: Pick<Vendor, 'crossContact'> }) {
  return <Fact icon={ChefHat}>On cross-contact, the kitchen says: “{vendor.crossContact}”</Fact>;
}
