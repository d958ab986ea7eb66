import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import { useProfileQuery } from '../../store/accountApi';
import AlertSettings from './AlertSettings';

export default function NearbyAlertsScreen() {
  const query = useProfileQuery();
  return (
    <Screen title="Nearby alerts">
      {query.data ? (
        <AlertSettings profile={query.data} />
      ) : (
        <Pending what="your alerts" query={query} />
      )}
    </Screen>
  );
}
