import MapPin from 'lucide-react-native/icons/map-pin';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectSearchLocation } from '../../store/searchLocation';
import PlaceSearch from './PlaceSearch';

export default function LocationScreen({ navigation }: ScreenProps<'Location'>) {
  const current = useAppSelector(selectSearchLocation);
  return (
    <Screen title="Change location">
      {current && (
        <RowGroup>
          <Row
            icon={MapPin}
            title={current.label}
            detail={`Now showing vendors within ${current.radiusKm} km`}
          />
        </RowGroup>
      )}
      {/* The position request can resolve after the user has navigated back. */}
      <PlaceSearch autoFocus onChosen={() => navigation.isFocused() && navigation.goBack()} />
    </Screen>
  );
}
