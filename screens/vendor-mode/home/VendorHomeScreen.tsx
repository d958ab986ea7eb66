import { useKeepFresh } from '../../../hooks/useKeepFresh';
import { useOwnVendorQuery } from '../../../store/vendor-mode/ownVendorApi';
import PendingScreen from '../PendingScreen';
import VendorDashboard from './VendorDashboard';
import VendorOnboarding from './VendorOnboarding';

export default function VendorHomeScreen() {
  const query = useOwnVendorQuery();
  useKeepFresh(query);
  if (query.data === undefined)
    return <PendingScreen title="Vendor mode" what="your stall" query={query} />;
  return query.data ? <VendorDashboard vendor={query.data} /> : <VendorOnboarding />;
}
