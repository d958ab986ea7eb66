import type { ReactNode } from 'react';
import { View } from 'react-native';
import Button, { type Action } from './Button';
import Text from './Text';

interface Props {
  title: string;
  hint?: string;
  action?: Action;
  children?: ReactNode;
}

export default function Section({ title, hint, action, children }: Props) {
  return (
    <View className="gap-3 pt-2">
      <View>
        <View className="flex-row flex-wrap items-center justify-between">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {action && <Button {...action} look="quiet" size="small" />}
        </View>
        {!!hint && <Text variant="small">{hint}</Text>}
      </View>
      {children}
    </View>
  );
}
