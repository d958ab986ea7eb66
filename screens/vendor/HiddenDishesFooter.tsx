import { View } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useAppDispatch } from '../../hooks/useStore';
import { hidingChosen } from '../../store/myAllergens';
import { countOf } from '../../utils/countOf';

export default function HiddenDishesFooter({ hiddenCount }: { hiddenCount: number }) {
  const dispatch = useAppDispatch();
  return (
    <View className="items-center pt-4">
      <Text variant="small" className="text-center">
        {countOf(hiddenCount, 'dish', 'dishes')} hidden for your allergens
      </Text>
      <Button
        look="quiet"
        size="small"
        label="Show every dish"
        onPress={() => dispatch(hidingChosen(false))}
      />
    </View>
  );
}
