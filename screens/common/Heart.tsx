import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import type { Vendor } from '@trundle/shared/api/vendors';
import IconButton from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { useChangeFavourite } from '../../hooks/useChangeFavourite';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsFavourite, selectIsMuted } from '../../store/favourites';
import { favouritesQuery } from '../../store/favouritesApi';
import { selectSignedIn } from '../../store/session';

interface Props {
  vendor: Pick<Vendor, 'id' | 'name'>;
  /** Without its round ground. */
  bare?: boolean;
}

export default function Heart({ vendor: { id, name }, bare }: Props) {
  const navigation = useNavigation();
  const toast = useToast();
  const change = useChangeFavourite();
  const signedIn = useAppSelector(selectSignedIn);
  const saved = useAppSelector(state => selectIsFavourite(state, id));
  const muted = useAppSelector(state => selectIsMuted(state, id));
  favouritesQuery.useQuerySubscription(undefined, { skip: !signedIn });

  function save() {
    toast({ message: `${name} saved to favourites` });
    void change(id, { saved: true });
  }

  function remove() {
    toast({
      message: `${name} removed from favourites`,
      action: { label: 'Undo', onPress: () => change(id, { saved: true, muted }) },
    });
    void change(id, { saved: false });
  }

  const toggle = saved ? remove : save;
  return (
    <IconButton
      bare={bare}
      icon={HeartIcon}
      tone={saved ? 'chilli' : 'ink'}
      filled={saved}
      label={saved ? `Remove ${name} from favourites` : `Save ${name} to favourites`}
      onPress={signedIn ? toggle : () => navigation.navigate('SignIn', { saveVendorId: id })}
    />
  );
}
