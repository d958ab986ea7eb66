import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { CUISINE_LABELS } from '@trundle/shared/cuisines';
import Awning from '../../components/Awning';
import Card from '../../components/Card';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import { colours } from '../../theme/colours';
import { cuisineArt } from '../../theme/cuisineArt';
import Heart from './Heart';
import VendorGlance, { type VendorGlanceProps } from './VendorGlance';

/** A search result in its first cuisine's colours. Opens the menu for `session`. */
function VendorCard(props: VendorGlanceProps) {
  const navigation = useNavigation();
  const { vendor, session } = props;
  const { Glyph, ground, paint } = cuisineArt(vendor.cuisines);
  return (
    <Card flush>
      <Tap
        onPress={() =>
          navigation.navigate('Vendor', { vendorId: vendor.id, sessionId: session?.id })
        }
        className="overflow-hidden rounded-card"
      >
        <View style={{ backgroundColor: ground }}>
          <Awning stripes={17} height={22} paint={paint} ground={colours.card} />
          <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-3 pl-4 pr-14">
            <View
              aria-hidden
              className="h-14 w-14 items-center justify-center rounded-full bg-card"
            >
              <Glyph size={32} color={paint} strokeWidth={1.75} />
            </View>
            <View className="grow basis-scaled-32">
              <Text variant="heading">{vendor.name}</Text>
              <Text variant="small" tone="body">
                {vendor.cuisines.map(cuisine => CUISINE_LABELS[cuisine]).join(' · ')}
              </Text>
            </View>
          </View>
        </View>
        <VendorGlance {...props} />
      </Tap>
      <View className="absolute right-2 top-10">
        <Heart vendor={vendor} bare />
      </View>
    </Card>
  );
}

export default memo(VendorCard);
