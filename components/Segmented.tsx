import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

interface Props<T> {
  label: string;
  options: readonly { value: T; label: string; icon?: LucideIcon }[];
  value: T;
  onChange(value: T): void;
}

export default function Segmented<T extends string>({ label, options, value, onChange }: Props<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-[26px] bg-sunken p-1"
    >
      {options.map(option => {
        const chosen = option.value === value;
        const tone = chosen ? 'white' : 'body';
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={clsx(
              'grow flex-row items-center justify-center gap-1.5 rounded-full px-3',
              chosen && 'bg-ink',
            )}
          >
            {option.icon && <Icon as={option.icon} size={16} tone={tone} />}
            <Text variant="label" tone={tone}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}
