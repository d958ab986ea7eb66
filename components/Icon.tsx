import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../theme/colours';

interface Props {
  as: LucideIcon;
  size?: number;
  tone?: Tone;
  filled?: boolean;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
function Icon({ as: Glyph, size = 20, tone = 'ink', filled }: Props) {
  return (
    <View aria-hidden>
      <Glyph size={size} color={tones[tone]} fill={filled ? tones[tone] : 'none'} />
    </View>
  );
}

export default memo(Icon);
