import WifiOff from 'lucide-react-native/icons/wifi-off';
import Banner from '../../components/Banner';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';

/** `detail` says what being offline means on this screen. */
export default function OfflineBanner({ detail }: { detail: string }) {
  return useAppSelector(selectOnline) ? null : (
    <Banner tone="amber" icon={WifiOff} title="Offline" detail={detail} />
  );
}
