import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import Button from '../../components/Button';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectSignedIn } from '../../store/session';
import AccountCard from './AccountCard';
import MemberRows from './MemberRows';
import NotificationsRow from './NotificationsRow';
import SignOutButton from './SignOutButton';

export default function AccountScreen() {
  const { navigate } = useNavigation();
  const { appVersion } = useServices();
  const signedIn = useAppSelector(selectSignedIn);

  return (
    <Screen title="Account">
      {signedIn ? (
        <MemberRows />
      ) : (
        <AccountCard
          title="Never miss your favourite van"
          detail="A free account keeps your favourites, past orders and details. Vendors start here too."
        >
          <Button
            label="Sign in or create account"
            look="secondary"
            className="mt-3"
            onPress={() => navigate('SignIn')}
          />
        </AccountCard>
      )}
      <RowGroup>
        <Row
          icon={ListChecks}
          title="My allergens"
          detail="Have menus mark what you avoid"
          onPress={() => navigate('MyAllergens')}
        />
        <NotificationsRow />
      </RowGroup>
      <RowGroup>
        <Row icon={Lock} title="Privacy and credits" onPress={() => navigate('Privacy')} />
        <Row icon={Trash} title="Delete my data" danger onPress={() => navigate('DeleteData')} />
      </RowGroup>
      {signedIn && <SignOutButton />}
      <Text variant="small" className="text-center">
        Trundle {appVersion}
      </Text>
    </Screen>
  );
}
