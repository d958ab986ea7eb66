import { useNavigation } from '@react-navigation/native';
import HeartIcon from 'lucide-react-native/icons/heart';
import ListIcon from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import { useValueAfterPaint } from '../../components/useValueAfterPaint';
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
  const { search, nameInput, setNameInput, filters, updateFilters, clearFilters } =
    useVendorSearch();
  const [showMap, setShowMap] = useState(false);
  // The tapped control paints first, and the results render one frame later.
  const deferredSearch = useValueAfterPaint(search);
  const deferredShowMap = useValueAfterPaint(showMap);

  function openFavourites() {
    if (signedIn) navigation.navigate('Favourites');
    else navigation.navigate('SignIn', { nextScreen: 'Favourites' });
  }

  return (
    <Screen title="Discover" scroll={false} actions={<LocationChip />}>
      <BoardShortcut />
      <View className="flex-row items-center gap-2 px-4 pb-2">
        <SearchBox value={nameInput} onChange={setNameInput} />
        {MapView && (
          <IconButton
            icon={showMap ? ListIcon : MapIcon}
            label={showMap ? 'Show list' : 'Show map'}
            onPress={() => setShowMap(!showMap)}
          />
        )}
        <IconButton icon={HeartIcon} label="Your favourites" onPress={openFavourites} />
      </View>
      <FilterChips filters={filters} onChange={updateFilters} withFavourites={signedIn} />
      <Namesakes />
      {deferredSearch && (
        <Results search={deferredSearch} showMap={deferredShowMap} onClear={clearFilters} />
      )}
    </Screen>
  );
}
