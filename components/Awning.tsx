import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface Props {
  stripes: number;
  height: number;
  paint: string;
  ground: string;
}

/** Trundle's mark: a striped awning with a scalloped edge, as wide as its parent. */
function Awning({ stripes, height, paint, ground }: Props) {
  const everyOther = (first: number) =>
    Array.from(
      { length: Math.ceil((stripes - first) / 2) },
      (_, index) => `M${(first + index * 2) * 2} 0h2v1.4a1 1 0 0 1 -2 0z`,
    ).join('');
  return (
    <View aria-hidden className="w-full">
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${stripes * 2} 2.4`}
        preserveAspectRatio="none"
      >
        <Path d={everyOther(0)} fill={paint} />
        <Path d={everyOther(1)} fill={ground} />
      </Svg>
    </View>
  );
}

export default memo(Awning);
