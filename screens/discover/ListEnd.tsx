import { View } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useRadiusToggle } from './useRadiusToggle';

/** Follows the last result, and offers the wider radius without a scroll back to the top. */
export default function ListEnd({ radiusKm }: { radiusKm: number }) {
  const { widens, action } = useRadiusToggle(radiusKm);
  return (
    <View className="items-center gap-2 pt-5">
      <Text variant="small" className="text-center">
        {`That's everyone within ${radiusKm} km this week.`}
      </Text>
      {widens && (
        <Button label="Look further away" look="secondary" size="small" onPress={action.onPress} />
      )}
    </View>
  );
}
