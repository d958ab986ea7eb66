import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { TINTS, type StatusTone } from '../theme/colours';
import { BannerMaxFontScaleContext } from './BannerMaxFontScaleContext';
import Button, { type Action } from './Button';
import Icon from './Icon';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  bottle: CircleCheck,
  chilli: OctagonAlert,
  amber: TriangleAlert,
  slate: Info,
  body: Info,
};

interface Props {
  tone: StatusTone;
  title: string;
  detail?: string;
  icon?: LucideIcon;
  action?: Action & { icon?: LucideIcon; busy?: boolean };
  children?: ReactNode;
}

/** Errors and warnings are announced as they appear. */
export default function Banner({
  tone,
  title,
  detail,
  icon = ICONS[tone],
  action,
  children,
}: Props) {
  const maxFontScale = useContext(BannerMaxFontScaleContext);
  const urgent = tone === 'chilli' || tone === 'amber';
  useAnnouncement(urgent ? `${title}. ${detail ?? ''}` : undefined);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      className={clsx('flex-row gap-2.5 rounded-field p-3', TINTS[tone])}
    >
      <Icon as={icon} tone={tone} />
      <View className="flex-1 gap-1">
        <Text variant="label" tone={tone} maxFontSizeMultiplier={maxFontScale}>
          {title}
        </Text>
        {!!detail && (
          <Text variant="small" tone="body" maxFontSizeMultiplier={maxFontScale}>
            {detail}
          </Text>
        )}
        {children}
        {action && <Button {...action} look="secondary" size="small" className="mt-1 self-start" />}
      </View>
    </View>
  );
}
