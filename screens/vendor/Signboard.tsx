import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Vendor } from '@trundle/shared/api/vendors';
import { CUISINE_LABELS } from '@trundle/shared/cuisines';
import Awning from '../../components/Awning';
import Text from '../../components/Text';
import { colours } from '../../theme/colours';
import { cuisineArt } from '../../theme/cuisineArt';

/** The vendor's name as it would be painted over the hatch. `children` is its open state. */
export default function Signboard({ vendor, children }: { vendor: Vendor; children: ReactNode }) {
  const { Glyph, ground, paint } = cuisineArt(vendor.cuisines);
  const kinds = vendor.cuisines.map(cuisine => CUISINE_LABELS[cuisine]).join(', ');
  return (
    <View className="-mx-4 -mt-1">
      <View
        className="gap-2 overflow-hidden border-b-4 px-4 pb-3"
        style={{ backgroundColor: ground, borderColor: paint }}
      >
        <View aria-hidden className="absolute -bottom-6 right-3 rotate-12 opacity-20">
          <Glyph size={100} color={paint} strokeWidth={1.5} />
        </View>
        <Text role="heading" aria-level={1} variant="title" maxFontSizeMultiplier={1.5}>
          {vendor.name}
        </Text>
        <View className="flex-row flex-wrap items-center gap-2">
          {children}
          <Text variant="label" tone="body">
            {vendor.isIndependent ? `${kinds} · Independent` : kinds}
          </Text>
        </View>
      </View>
      <Awning stripes={15} height={26} paint={paint} ground={colours.card} />
    </View>
  );
}
