import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectSearchLocation } from '../../store/searchLocation';

export default function LocationChip() {
  const navigation = useNavigation();
  const label = useAppSelector(selectSearchLocation)?.label;
  return (
    <Tap
      aria-label={`${label}, change location`}
      onPress={() => navigation.navigate('Location')}
      className="shrink flex-row items-center gap-1.5 rounded-full bg-bottle-tint px-3"
    >
      <Icon as={MapPin} size={18} tone="bottle" />
      <Text variant="label" tone="bottle" numberOfLines={1} className="shrink">
        {label}
      </Text>
      <Icon as={ChevronDown} size={16} tone="bottle" />
    </Tap>
  );
}
