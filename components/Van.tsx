import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colours, tones } from '../theme/colours';

const { paper, saffron } = colours;
const { bottle, ink } = tones;

const SCALLOP = 'a40 40 0 0 1-80 0';
const CANOPY = `M64 96H384L424 186v12${SCALLOP.repeat(5)}v-12z`;
const STRIPES = [0, 1, 2]
  .map(index => `M${64 + index * 128} 96h64L${104 + index * 160} 186v12${SCALLOP}v-12z`)
  .join('');

/** The van of the app's icon. It fills its parent, and needs a bottle-green ground. */
export default function Van() {
  return (
    <View aria-hidden className="absolute inset-0">
      <Svg width="100%" height="100%" viewBox="20 90 560 414">
        <Path
          fill={paper}
          d="M52 200H452q30 0 44 26l46 88q34 10 34 46v56q0 28-28 28H80q-28 0-28-28z"
        />
        <Path fill={saffron} d="M88 319h272a12 12 0 0 1 0 24H88a12 12 0 0 1 0-24z" />
        <Path
          fill={bottle}
          d="M424 250h36q8 0 12 8l27 54q6 14-9 14h-66q-12 0-12-12v-52q0-12 12-12z"
        />
        <Path fill={saffron} d="M576 356v36h-16a18 18 0 0 1 0-36z" />
        <Path fill={bottle} stroke={bottle} strokeWidth={22} strokeLinejoin="round" d={CANOPY} />
        <Path fill={ink} d="M92 190h264v130H92z" />
        <Path fill={paper} d="M182 278h84q-2 26-24 35v7h-36v-7q-22-9-24-35z" />
        <Path fill={paper} d={CANOPY} />
        <Path fill={saffron} d={STRIPES} />
        {[170, 452].map(x => (
          <G key={x}>
            <Circle fill={bottle} cx={x} cy={444} r={70} />
            <Circle fill={saffron} cx={x} cy={444} r={56} />
            <Circle fill={bottle} cx={x} cy={444} r={22} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
