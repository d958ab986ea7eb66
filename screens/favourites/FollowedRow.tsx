import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import Row from '../../components/Row';
import { useAppSelector } from '../../hooks/useStore';
import { selectFavourites } from '../../store/favourites';
import { countOf } from '../../utils/countOf';

function summariseFavourites(favourites: { muted: boolean }[]) {
  if (favourites.length === 0) return 'None yet, so there is nobody to hear about';
  const mutedCount = favourites.filter(favourite => favourite.muted).length;
  return `${countOf(favourites.length, 'vendor')}, ${mutedCount || 'none'} muted`;
}

/** Links to the favourites that trigger alerts. */
export default function FollowedRow() {
  const navigation = useNavigation();
  const favourites = useAppSelector(selectFavourites);
  return (
    <Row
      icon={HeartIcon}
      title="Your favourites"
      detail={favourites && summariseFavourites(favourites)}
      onPress={() => navigation.navigate('Favourites', undefined, { pop: true })}
    />
  );
}
