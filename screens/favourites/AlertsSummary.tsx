import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import type { Profile } from '@trundle/shared/api/account';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useProfile } from '../../hooks/useProfile';
import AlertsBlockedBanner from './AlertsBlockedBanner';

function describeAlerts(profile: Profile | undefined) {
  if (!profile) return 'Hear when one sets up near you';
  if (!profile.nearbyAlerts) return 'Off. Hear when one sets up near you';
  return `On, within ${profile.alertRadiusKm} km of your address`;
}

/** Renders before the profile has loaded, so that the cards below it do not shift. */
export default function AlertsSummary() {
  const navigation = useNavigation();
  const profile = useProfile();
  return (
    <View className="gap-3 pb-3">
      <RowGroup>
        <Row
          icon={BellRing}
          title="Nearby alerts"
          detail={describeAlerts(profile)}
          onPress={() => navigation.navigate('NearbyAlerts', undefined, { pop: true })}
        />
      </RowGroup>
      {profile?.nearbyAlerts && <AlertsBlockedBanner />}
    </View>
  );
}
