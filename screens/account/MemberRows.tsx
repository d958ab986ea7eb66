import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import Radar from 'lucide-react-native/icons/radar';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useProfile } from '../../hooks/useProfile';
import AccountCard from './AccountCard';

/** The part of Account that needs signing in. */
export default function MemberRows() {
  const { navigate } = useNavigation();
  const profile = useProfile();
  return (
    <>
      <AccountCard title={profile?.name || 'Welcome'} detail={profile?.email} />
      <RowGroup>
        <Row
          icon={Heart}
          title="Favourites"
          detail="Where your vendors are this week"
          onPress={() => navigate('Favourites')}
        />
        <Row
          icon={Radar}
          title="Nearby alerts"
          detail={
            profile && (profile.nearbyAlerts ? `On, within ${profile.alertRadiusKm} km` : 'Off')
          }
          onPress={() => navigate('NearbyAlerts')}
        />
        <Row
          icon={UserRound}
          title="Profile"
          detail="Name, phone and address"
          onPress={() => navigate('Profile')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Store}
          title="Vendor mode"
          detail={
            profile &&
            (profile.vendorId ? 'Live orders, menu and sessions' : 'Sell your own food on Trundle')
          }
          onPress={() => navigate('VendorHome')}
        />
      </RowGroup>
    </>
  );
}
