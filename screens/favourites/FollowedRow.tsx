import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import Row from '../../components/Row';
import { useAppSelector } from '../../hooks/useStore';
import { selectFavourites } from '../../store/favourites';
import { favouritesQuery } from '../../store/favouritesApi';
import { countOf } from '../../utils/countOf';

function summaryOf(favourites: { muted: boolean }[]) {
  if (favourites.length === 0) return 'None yet, so there is nobody to hear about';
  const muted = favourites.filter(each => each.muted).length;
  return `${countOf(favourites.length, 'vendor')}, ${muted || 'none'} muted`;
}

/** Whom the alerts are about. */
export default function FollowedRow() {
  const navigation = useNavigation();
  const favourites = useAppSelector(selectFavourites);
  favouritesQuery.useQuerySubscription();
  return (
    <Row
      icon={HeartIcon}
      title="Your favourites"
      detail={favourites && summaryOf(favourites)}
      onPress={() => navigation.navigate('Favourites', undefined, { pop: true })}
    />
  );
}
