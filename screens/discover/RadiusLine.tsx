import { ActivityIndicator, View } from 'react-native';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { tones } from '../../theme/colours';
import { useRadiusToggle } from './useRadiusToggle';

export default function RadiusLine({ radiusKm, busy }: { radiusKm: number; busy: boolean }) {
  const { action } = useRadiusToggle(radiusKm);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 pb-1">
      <Text role="heading" aria-level={2} variant="heading">
        {`Within ${radiusKm} km`}
      </Text>
      <View className="min-w-5 grow items-start">
        {busy && <ActivityIndicator color={tones.bottle} aria-label="Updating" />}
      </View>
      <Button {...action} look="quiet" size="small" className="-mx-2" />
    </View>
  );
}
