import { View } from 'react-native';
import type { Cuisine } from '@trundle/shared/cuisines';
import { colours } from '../theme/colours';
import { cuisineArt } from '../theme/cuisineArt';
import Awning from './Awning';

/** A vendor's picture: a little stall in its cuisine's colours. */
export default function CuisineTile({
  cuisines,
  size = 52,
}: {
  cuisines: readonly Cuisine[];
  size?: number;
}) {
  const { Glyph, ground, paint } = cuisineArt(cuisines);
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-field"
      style={{ width: size, height: size, backgroundColor: ground }}
    >
      <Awning stripes={5} height={size * 0.24} paint={paint} ground={colours.paper} />
      <View className="flex-1 items-center justify-center">
        <Glyph size={size * 0.5} color={paint} strokeWidth={1.75} />
      </View>
    </View>
  );
}
