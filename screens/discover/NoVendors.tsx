import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import Truck from 'lucide-react-native/icons/truck';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { isFiltered, type Search } from '../../utils/listings';
import { useRadiusToggle } from './useRadiusToggle';

export default function NoVendors({ search, onClear }: { search: Search; onClear(): void }) {
  const navigation = useNavigation();
  const { widens, action: widen } = useRadiusToggle(search.radiusKm);
  const move = { label: 'Try another place', onPress: () => navigation.navigate('Location') };

  if (isFiltered(search))
    return (
      <Notice
        icon={SearchX}
        title="No vendors match"
        hint={`Nobody trading within ${search.radiusKm} km this week fits that search.`}
        action={{ label: 'Clear filters', onPress: onClear }}
      >
        {widens && <Button {...widen} look="quiet" size="small" />}
      </Notice>
    );
  return (
    <Notice
      icon={Truck}
      title="No vendors trading near here yet"
      hint={`We looked within ${search.radiusKm} km, for the week ahead.`}
      action={widens ? widen : move}
    />
  );
}
