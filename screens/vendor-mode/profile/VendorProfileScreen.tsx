import { useOwnVendorQuery } from '../../../store/vendor-mode/ownVendorApi';
import PendingScreen from '../PendingScreen';
import VendorForm from './VendorForm';

export default function VendorProfileScreen() {
  const query = useOwnVendorQuery(undefined, { refetchOnMountOrArgChange: true });
  if (query.data === undefined)
    return <PendingScreen title="Vendor profile" what="your profile" query={query} />;
  return <VendorForm vendor={query.data} />;
}
