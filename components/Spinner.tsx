import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { tones } from '../theme/colours';

function Spinner() {
  return (
    <View className="grow items-center justify-center py-8">
      <ActivityIndicator size="large" color={tones.bottle} accessible aria-label="Loading" />
    </View>
  );
}

export default memo(Spinner);
