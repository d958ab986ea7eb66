import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { Favourite } from '@trundle/shared/api/favourites';
import IconButton from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useChangeFavourite } from '../../hooks/useChangeFavourite';

export default function MuteButton({ vendor, muted }: Pick<Favourite, 'vendor' | 'muted'>) {
  const showToast = useToast();
  const changeFavourite = useChangeFavourite();

  function toggleMute() {
    showToast({ message: `Nearby alerts ${muted ? 'unmuted' : 'muted'} for ${vendor.name}` });
    changeFavourite(vendor.id, { saved: true, muted: !muted });
  }

  return (
    <IconButton
      bare
      icon={muted ? BellOff : Bell}
      tone={muted ? 'amber' : 'muted'}
      label={`${muted ? 'Unmute' : 'Mute'} alerts for ${vendor.name}`}
      onPress={toggleMute}
    />
  );
}
