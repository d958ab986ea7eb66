import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { LIMITS } from '@trundle/shared/limits';
import Button from '../../components/Button';
import Pending from '../../components/Pending';
import Text from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';
import { selectSignedIn } from '../../store/session';
import type { useOrderRows } from './useOrderRows';

export default function OrdersFooter({
  waitingFor,
}: Pick<ReturnType<typeof useOrderRows>, 'waitingFor'>) {
  const navigation = useNavigation();
  const signedIn = useAppSelector(selectSignedIn);
  if (!useAppSelector(selectOnline)) return null;
  if (waitingFor) return <Pending what="all your orders" query={waitingFor} />;
  if (signedIn) return null;
  return (
    <View className="items-center px-4 pt-6">
      <Text variant="small" className="text-center">
        A finished order stays here for {LIMITS.guestHistoryHours} hours.
      </Text>
      <Button
        label="Sign in to keep your orders"
        look="quiet"
        size="small"
        onPress={() => navigation.navigate('SignIn')}
      />
    </View>
  );
}
