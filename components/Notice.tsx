import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colours, TINTS, tones, type StatusTone } from '../theme/colours';
import Awning from './Awning';
import Button, { type Action } from './Button';
import Icon from './Icon';
import Text from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  hint?: string;
  tone?: StatusTone;
  action?: Action;
  /** Further, lesser actions. */
  children?: ReactNode;
}

/** Fills a screen or list that has nothing to show, and says what to do next. */
export default function Notice({ icon, title, hint, tone = 'bottle', action, children }: Props) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <View
        className={clsx(
          'mb-3 h-24 w-24 items-center gap-4 overflow-hidden rounded-card',
          TINTS[tone],
        )}
      >
        <Awning stripes={5} height={22} paint={tones[tone]} ground={colours.card} />
        <Icon as={icon} size={40} tone={tone} />
      </View>
      <Text role="heading" aria-level={2} variant="heading" className="text-center">
        {title}
      </Text>
      {!!hint && (
        <Text tone="muted" className="text-center">
          {hint}
        </Text>
      )}
      {action && <Button {...action} className="mt-3" />}
      {children}
    </View>
  );
}
