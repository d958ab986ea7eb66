import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Vendor } from '@trundle/shared/api/vendors';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { cuisineArt } from '../../theme/cuisineArt';
import Heart from '../common/Heart';

/** The top of the signboard, which stays. It takes the name once the rest has scrolled away. */
function VendorBar({ vendor, named }: { vendor: Vendor; named: boolean }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, backgroundColor: cuisineArt(vendor.cuisines).ground }}>
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
        <View className="flex-1">
          {named && (
            <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.5}>
              {vendor.name}
            </Text>
          )}
        </View>
        <Heart vendor={vendor} />
      </View>
    </View>
  );
}

export default memo(VendorBar);
