import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import { TINTS, type StatusTone } from '../theme/colours';
import Icon from './Icon';
import Text from './Text';

const SOLIDS: Record<StatusTone, string> = {
  bottle: 'bg-bottle',
  chilli: 'bg-chilli',
  amber: 'bg-amber',
  slate: 'bg-slate',
  body: 'bg-ink',
};

interface Props {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  solid?: boolean;
}

/** Sits in a row; in a column it would stretch. */
function Badge({ label, tone = 'body', icon, solid }: Props) {
  const ink = solid ? 'white' : tone;
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1',
        (solid ? SOLIDS : TINTS)[tone],
      )}
    >
      {icon && <Icon as={icon} size={14} tone={ink} />}
      <Text variant="tag" tone={ink} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export default memo(Badge);
