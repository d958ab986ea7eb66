import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Row from '../../components/Row';
import { usePushPermission } from '../../hooks/usePushPermission';

const STATES = {
  granted: 'On',
  undetermined: 'Off. Turn them on to hear when your food is ready.',
  denied:
    "Off. Orders still update in the app. Allow notifications in your phone's settings to hear when food is ready.",
};

export default function NotificationsRow() {
  const { permission, allow } = usePushPermission();
  const off = permission === 'denied' || permission === 'undetermined';
  return (
    <Row
      icon={off ? BellOff : Bell}
      title="Notifications"
      detail={permission && STATES[permission]}
      onPress={off ? allow : undefined}
    />
  );
}
