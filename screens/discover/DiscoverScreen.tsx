import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { useVendorSearch } from '../../hooks/useVendorSearch';
import { selectSignedIn } from '../../store/session';
import BoardShortcut from '../vendor-mode/BoardShortcut';
import FilterChips from './FilterChips';
import LocationChip from './LocationChip';
import Namesakes from './Namesakes';
import Results from './Results';
import SearchBox from './SearchBox';

export default function DiscoverScreen() {
  const navigation = useNavigation();
  const { MapView } = useServices();
  const signedIn = useAppSelector(selectSignedIn);
  const { search, typed, setTyped, chips, setChips, clear } = useVendorSearch();
  const [onMap, setOnMap] = useState(false);
  // The control that was tapped answers first, and the results follow.
  const shownSearch = useDeferredValue(search);
  const shownOnMap = useDeferredValue(onMap);

  function openFavourites() {
    if (signedIn) navigation.navigate('Favourites');
    else navigation.navigate('SignIn', { nextScreen: 'Favourites' });
  }

  return (
    <Screen title="Discover" scroll={false} actions={<LocationChip />}>
      <BoardShortcut />
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <SearchBox value={typed} onChange={setTyped} />
        {MapView && (
          <IconButton
            icon={onMap ? ListIcon : MapIcon}
            label={onMap ? 'Show list' : 'Show map'}
            onPress={() => setOnMap(!onMap)}
          />
        )}
        <IconButton icon={HeartIcon} label="Your favourites" onPress={openFavourites} />
      </View>
      <FilterChips filters={chips} onChange={setChips} withFavourites={signedIn} />
      <Namesakes />
      {shownSearch && <Results search={shownSearch} onMap={shownOnMap} onClear={clear} />}
    </Screen>
  );
}
