import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { buildChartCells } from '@trundle/shared/allergenChart';
import { ALLERGENS, type Allergen, type AllergenInfo } from '@trundle/shared/allergens';
import { colours } from '../../theme/colours';
import ChartMark from './ChartMark';

const ROW_HEIGHT = 24;
const COLUMN_PERCENT = 100 / ALLERGENS.length;

const buildCellsPath = (allergens: readonly Allergen[]) =>
  allergens.map(allergen => `M${ALLERGENS.indexOf(allergen) + 0.03} 0h0.94v1h-0.94z`).join('');

/** One SVG rather than a view per cell, which makes a row cheap to mount. */
const CellBackgrounds = memo(function CellBackgrounds({
  avoided,
}: {
  avoided: readonly Allergen[];
}) {
  return (
    <Svg
      width="100%"
      height={ROW_HEIGHT}
      viewBox={`0 0 ${ALLERGENS.length} 1`}
      preserveAspectRatio="none"
    >
      <Path d={buildCellsPath(ALLERGENS)} fill={colours.sunken} />
      {avoided.length > 0 && <Path d={buildCellsPath(avoided)} fill={colours.chilli.tint} />}
    </Svg>
  );
});

interface Props {
  allergens: AllergenInfo;
  avoided: readonly Allergen[];
}

/** A chart row's 14 cells. Hidden from screen readers, because the row repeats them as text. */
export default function ChartCells({ allergens, avoided }: Props) {
  const marks = buildChartCells(allergens).flatMap(({ allergen, marks: [strongest] }, column) =>
    strongest ? [{ allergen, level: strongest.level, column }] : [],
  );
  return (
    <View aria-hidden>
      <CellBackgrounds avoided={avoided} />
      {marks.map(({ allergen, level, column }, index) => (
        <View
          key={index}
          className="absolute inset-y-0 items-center justify-center"
          style={{ left: `${column * COLUMN_PERCENT}%`, width: `${COLUMN_PERCENT}%` }}
        >
          <ChartMark level={level} avoided={avoided.includes(allergen)} />
        </View>
      ))}
    </View>
  );
}
