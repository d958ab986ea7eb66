import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import type { Favourite } from '@trundle/shared/api/favourites';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import { useChangeFavourite } from '../../hooks/useChangeFavourite';
import type { useOrderAgain } from '../../hooks/useOrderAgain';

interface Props extends ReturnType<typeof useOrderAgain> {
  favourite: Favourite;
}

export default function FavouriteActions({ favourite, orderAgain, busyOrderId }: Props) {
  const change = useChangeFavourite();
  const { vendor, muted, lastOrderId } = favourite;
  const muteLabel = muted ? 'Muted' : 'Mute';
  return (
    <View className="mx-4 flex-row flex-wrap justify-between gap-2 border-t border-rule py-3">
      <Chip
        label={muteLabel}
        spokenLabel={`${muteLabel} alerts for ${vendor.name}`}
        icon={muted ? BellOff : Bell}
        selected={muted}
        onPress={() => change(vendor.id, { saved: true, muted: !muted })}
      />
      {!!lastOrderId && (
        <Button
          label="Order again"
          spokenLabel={`Order again from ${vendor.name}`}
          icon={RotateCcw}
          size="small"
          busy={busyOrderId === lastOrderId}
          onPress={() => orderAgain(lastOrderId)}
        />
      )}
    </View>
  );
}
