import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { Vendor } from '@trundle/shared/api/vendors';
import IconButton from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useChangeFavourite } from '../../hooks/useChangeFavourite';
import { useSaveFavourite } from '../../hooks/useSaveFavourite';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsFavourite, selectIsMuted } from '../../store/favourites';
import { selectSignedIn } from '../../store/session';

interface Props {
  vendor: Pick<Vendor, 'id' | 'name'>;
  /** Omits the circular background. */
  bare?: boolean;
}

export default function Heart({ vendor: { id, name }, bare }: Props) {
  const navigation = useNavigation();
  const showToast = useToast();
  const changeFavourite = useChangeFavourite();
  const saveFavourite = useSaveFavourite();
  const signedIn = useAppSelector(selectSignedIn);
  const saved = useAppSelector(state => selectIsFavourite(state, id));
  const muted = useAppSelector(state => selectIsMuted(state, id));

  function removeFavourite() {
    showToast({
      message: `${name} removed from favourites`,
      action: { label: 'Undo', onPress: () => changeFavourite(id, { saved: true, muted }) },
    });
    changeFavourite(id, { saved: false });
  }

  function toggleFavourite() {
    if (!signedIn) navigation.navigate('SignIn', { vendorToSave: { id, name } });
    else if (saved) removeFavourite();
    else saveFavourite({ id, name });
  }

  return (
    <IconButton
      bare={bare}
      icon={HeartIcon}
      tone={saved ? 'chilli' : 'ink'}
      filled={saved}
      label={saved ? `Remove ${name} from favourites` : `Save ${name} to favourites`}
      onPress={toggleFavourite}
    />
  );
}
