import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { View } from 'react-native';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useProfile } from '../../hooks/useProfile';
import AlertsBlockedBanner from './AlertsBlockedBanner';

export default function AlertsSummary() {
  const navigation = useNavigation();
  const profile = useProfile();
  if (!profile) return null;
  return (
    <View className="gap-3 pb-3">
      <RowGroup>
        <Row
          icon={BellRing}
          title="Nearby alerts"
          detail={
            profile.nearbyAlerts
              ? `On, within ${profile.alertRadiusKm} km of your address`
              : 'Off. Hear when one sets up near you'
          }
          onPress={() => navigation.navigate('NearbyAlerts')}
        />
      </RowGroup>
      {profile.nearbyAlerts && <AlertsBlockedBanner />}
    </View>
  );
}
