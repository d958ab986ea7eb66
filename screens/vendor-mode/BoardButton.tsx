import { useNavigation } from '@react-navigation/native';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Button from '../../components/Button';
import { useBoardOrderCount } from '../../hooks/vendor-mode/useBoardOrderCount';

export default function BoardButton() {
  const { navigate } = useNavigation();
  const orderCount = useBoardOrderCount();
  const label = orderCount > 0 ? `Live orders (${orderCount})` : 'Live orders';
  return <Button label={label} icon={ConciergeBell} onPress={() => navigate('Board')} />;
}
