import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';
import OfflineBanner from './OfflineBanner';

interface Props {
  error: { message?: string } | undefined;
  /** When false, `error` is not shown, because the screen renders its own error state. */
  hasCachedData: boolean;
  className?: string;
}

/** Shown above a cached list while the device is offline or the last refresh has failed. */
export default function StaleBanner({ error, hasCachedData, className }: Props) {
  const online = useAppSelector(selectOnline);
  const errorMessage = online && hasCachedData ? error?.message : undefined;
  if (online && !errorMessage) return null;
  const detail = hasCachedData ? 'Showing what we last saw.' : "We'll carry on when you're back.";
  return (
    <View className={className}>
      {errorMessage ? (
        <Banner tone="amber" icon={CloudAlert} title={errorMessage} detail={detail} />
      ) : (
        <OfflineBanner detail={detail} />
      )}
    </View>
  );
}
