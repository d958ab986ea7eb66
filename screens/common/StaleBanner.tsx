import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';
import OfflineBanner from './OfflineBanner';

interface Props {
  error: { message?: string } | undefined;
  /** Whether the screen has an earlier copy to show. Without one, it explains a failure itself. */
  hasCopy: boolean;
}

/** Sits above a list that is kept on the device, while that cannot be brought up to date. */
export default function StaleBanner({ error, hasCopy }: Props) {
  const online = useAppSelector(selectOnline);
  const failure = online && hasCopy ? error?.message : undefined;
  if (online && !failure) return null;
  const detail = hasCopy ? 'Showing what we last saw.' : "We'll carry on when you're back.";
  return (
    <View className="px-4 pb-2">
      {failure ? (
        <Banner tone="amber" icon={CloudAlert} title={failure} detail={detail} />
      ) : (
        <OfflineBanner detail={detail} />
      )}
    </View>
  );
}
