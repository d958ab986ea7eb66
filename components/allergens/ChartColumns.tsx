import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import {
  ALLERGEN_LABELS,
  ALLERGEN_LEVELS,
  ALLERGENS,
  type Allergen,
} from '@trundle/shared/allergens';
import { LEVEL_LABELS } from '@trundle/shared/allergenWords';
import { tones } from '../../theme/colours';
import Text from '../Text';
import ChartMark from './ChartMark';

const WIDTH = 16;
const HEIGHT = 80;

/** The legend and column labels. The labels ignore the font scale, because each row repeats them as text. */
function ChartColumns({ avoided }: { avoided: readonly Allergen[] }) {
  return (
    <View aria-hidden className="gap-1 border-b border-rule-strong bg-paper pb-2">
      <View className="flex-row flex-wrap justify-end gap-x-3">
        {ALLERGEN_LEVELS.map(level => (
          <View key={level} className="flex-row items-center gap-1">
            <ChartMark level={level} />
            <Text variant="small" tone="body" maxFontSizeMultiplier={1.3}>
              {LEVEL_LABELS[level]}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-row justify-around">
        {ALLERGENS.map(allergen => (
          <Svg key={allergen} width={WIDTH} height={HEIGHT}>
            <SvgText
              transform={`translate(12 ${HEIGHT}) rotate(-90)`}
              fontFamily="PlusJakartaSans-Bold"
              fontSize={12}
              fill={avoided.includes(allergen) ? tones.chilli : tones.ink}
            >
              {ALLERGEN_LABELS[allergen]}
            </SvgText>
          </Svg>
        ))}
      </View>
    </View>
  );
}

export default memo(ChartColumns);
