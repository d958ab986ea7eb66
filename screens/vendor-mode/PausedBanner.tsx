import CirclePause from 'lucide-react-native/icons/circle-pause';
import { formatTime, toMs } from '@trundle/shared/londonTime';
import Banner from '../../components/Banner';
import { useNow } from '../../hooks/useNow';
import { useTryMutation } from '../../hooks/vendor-mode/useTryMutation';
import { useOwnVendorQuery, useSetRushMutation } from '../../store/vendor-mode/ownVendorApi';

export default function PausedBanner() {
  const pausedUntil = useOwnVendorQuery().data?.pausedUntil;
  const [setRush, { isLoading }] = useSetRushMutation();
  const tryMutation = useTryMutation();
  const now = useNow();
  if (!pausedUntil || toMs(pausedUntil) <= now) return null;
  return (
    <Banner
      tone="amber"
      icon={CirclePause}
      title={`New orders are paused until ${formatTime(pausedUntil)}`}
      action={{
        label: 'Resume now',
        busy: isLoading,
        onPress: () => tryMutation(setRush({ pauseMinutes: 0 }), "We couldn't resume orders"),
      }}
    />
  );
}
