import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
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

interface Props extends VendorGlanceProps {
  /** Buttons along the foot. */
  children?: ReactNode;
}

/** A vendor as a stall in its cuisine's colours. It opens the menu for the session that it shows. */
function VendorCard({ children, ...glance }: Props) {
  const navigation = useNavigation();
  const { vendor, session } = glance;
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
              <Glyph size={32} color={paint} fill={ground} strokeWidth={1.75} />
            </View>
            <View className="grow basis-[8rem]">
              <Text variant="heading">{vendor.name}</Text>
              <Text variant="small" tone="body">
                {vendor.cuisines.map(cuisine => CUISINE_LABELS[cuisine]).join(' · ')}
              </Text>
            </View>
          </View>
        </View>
        <VendorGlance {...glance} />
      </Tap>
      <View className="absolute right-2 top-10">
        <Heart vendor={vendor} bare />
      </View>
      {children}
    </Card>
  );
}

export default memo(VendorCard);
