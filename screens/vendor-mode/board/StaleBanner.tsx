import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import type { IsoTime } from '@trundle/shared/api/common';
import { formatTime } from '@trundle/shared/londonTime';
import Banner from '../../../components/Banner';

export default function StaleBanner({
  online,
  fetchedAt,
}: {
  online: boolean;
  fetchedAt: IsoTime;
}) {
  return (
    <View className="px-4 pb-2">
      <Banner
        tone="chilli"
        icon={WifiOff}
        title={`${online ? 'Not updating' : 'Offline'}: orders as at ${formatTime(fetchedAt)}`}
      />
    </View>
  );
}
