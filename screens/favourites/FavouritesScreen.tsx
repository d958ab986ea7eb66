import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartIcon from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { View } from 'react-native';
import Notice from '../../components/Notice';
import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import Segmented from '../../components/Segmented';
import { useKeepFresh } from '../../hooks/useKeepFresh';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectFavourites } from '../../store/favourites';
import { favouritesQuery } from '../../store/favouritesApi';
import { selectSearchLocation } from '../../store/searchLocation';
import StaleBanner from '../common/StaleBanner';
import FavouriteList from './FavouriteList';
import ThisWeek from './ThisWeek';

const VIEWS = [
  { value: 'vendors', label: 'Vendors', icon: HeartIcon },
  { value: 'week', label: 'This week', icon: CalendarDays },
];

export default function FavouritesScreen({ navigation }: ScreenProps<'Favourites'>) {
  const query = favouritesQuery.useQuery();
  const refreshProps = useKeepFresh(query);
  const favourites = useAppSelector(selectFavourites);
  const origin = useAppSelector(selectSearchLocation);
  const [view, setView] = useState('vendors');

  if (!favourites?.length || !origin)
    return (
      <Screen title="Favourites">
        {favourites ? (
          <Notice
            icon={HeartIcon}
            title="No favourites yet"
            hint="Tap the heart on a vendor, and we'll show you where they are all week."
            action={{
              label: 'Find vendors',
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        ) : (
          <Pending what="your favourites" query={query} />
        )}
      </Screen>
    );

  const SelectedView = view === 'week' ? ThisWeek : FavouriteList;
  return (
    <Screen title="Favourites" scroll={false}>
      <View className="px-4 pb-2">
        <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      <StaleBanner error={query.error} hasCachedData className="px-4 pb-2" />
      <SelectedView favourites={favourites} origin={origin} refreshProps={refreshProps} />
    </Screen>
  );
}
