import BellOff from 'lucide-react-native/icons/bell-off';
import Banner from '../../components/Banner';
import { usePushPermission } from '../../hooks/usePushPermission';

/** Shown while notifications are not allowed. `detail` says what is being missed. */
export default function NotificationsBanner({ detail }: { detail: string }) {
  const { permission, allow } = usePushPermission();
  if (!permission || permission === 'granted') return null;
  const label = permission === 'denied' ? 'Open settings' : 'Turn on notifications';
  return (
    <Banner
      tone="slate"
      icon={BellOff}
      title="Notifications are off"
      detail={detail}
      action={{ label, onPress: allow }}
    />
  );
}
