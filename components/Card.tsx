import clsx from 'clsx';
import { View, type ViewProps } from 'react-native';
import { shadows } from '../theme/shadows';

interface Props extends Omit<ViewProps, 'style'> {
  /** Without padding, for content that brings its own. */
  flush?: boolean;
}

export default function Card({ flush, className, ...rest }: Props) {
  return (
    <View
      style={shadows.resting}
      className={clsx('rounded-card bg-card', !flush && 'gap-3 p-4', className)}
      {...rest}
    />
  );
}
