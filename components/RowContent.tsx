import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TINTS } from '../theme/colours';
import Icon from './Icon';
import Text from './Text';

export const ROW = 'flex-row items-center gap-3 py-3';

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  danger?: boolean;
  /** Shown under the title and detail. */
  children?: ReactNode;
}

/** The icon and words that every kind of row shares. */
export default function RowContent({ title, detail, icon, danger, children }: RowContentProps) {
  const tone = danger ? 'chilli' : 'bottle';
  return (
    <>
      {icon && (
        <View className={clsx('h-10 w-10 items-center justify-center rounded-field', TINTS[tone])}>
          <Icon as={icon} tone={tone} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="strong" tone={danger ? 'chilli' : 'ink'}>
          {title}
        </Text>
        {!!detail && <Text variant="small">{detail}</Text>}
        {children}
      </View>
    </>
  );
}
