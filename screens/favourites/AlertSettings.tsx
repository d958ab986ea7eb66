import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import House from 'lucide-react-native/icons/house';
import { useState } from 'react';
import { View } from 'react-native';
import type { Profile } from '@trundle/shared/api/account';
import { LIMITS } from '@trundle/shared/limits';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Stepper from '../../components/Stepper';
import SwitchRow from '../../components/SwitchRow';
import Text from '../../components/Text';
import { useAlertSettings } from '../../hooks/useAlertSettings';
import { usePushPermission } from '../../hooks/usePushPermission';
import AlertAddressForm from './AlertAddressForm';
import AlertsBlockedBanner from './AlertsBlockedBanner';
import FollowedRow from './FollowedRow';

export default function AlertSettings({ profile }: { profile: Profile }) {
  const navigation = useNavigation();
  const { nearbyAlerts, alertRadiusKm, change } = useAlertSettings(profile);
  const { permission, allow } = usePushPermission();
  const [showAddressForm, setShowAddressForm] = useState(false);
  const address = profile.defaultAddress;
  if (showAddressForm && address) setShowAddressForm(false);

  async function toggleAlerts(enabled: boolean) {
    if (enabled && permission === 'undetermined') await allow();
    if (address) change({ nearbyAlerts: enabled });
    else setShowAddressForm(enabled);
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          title="Tell me when a favourite is near"
          detail="One notification as they start trading"
          value={nearbyAlerts}
          onChange={toggleAlerts}
        />
      </RowGroup>
      {showAddressForm && <AlertAddressForm />}
      {!nearbyAlerts && !showAddressForm && (
        <Notice
          icon={BellRing}
          title="Never miss your favourite van"
          hint="We'll say where they've parked, how far it is and when they close."
        />
      )}
      {nearbyAlerts && address && (
        <>
          <AlertsBlockedBanner />
          <RowGroup>
            <View className="flex-row flex-wrap items-center justify-between gap-2 py-3">
              <Text variant="strong">How near?</Text>
              <Stepper
                label="alert radius"
                unit="km"
                value={alertRadiusKm}
                min={LIMITS.minAlertRadiusKm}
                max={LIMITS.maxAlertRadiusKm}
                onChange={km => change({ alertRadiusKm: km })}
              />
            </View>
            <Row
              icon={House}
              title="From your address"
              detail={`${address.line1}, ${address.postcode}`}
              onPress={() => navigation.navigate('Profile')}
            />
            <FollowedRow />
          </RowGroup>
        </>
      )}
    </>
  );
}
