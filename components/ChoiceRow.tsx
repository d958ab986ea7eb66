import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Icon from './Icon';
import RowContent, { ROW, type RowContentProps } from './RowContent';
import Tap from './Tap';
import Text from './Text';

interface Props extends RowContentProps {
  role: 'radio' | 'checkbox';
  checked: boolean;
  onPress(): void;
  disabled?: boolean;
  /** A few words at the end of the row, such as a price. */
  aside?: string;
}

export default function ChoiceRow({ role, checked, onPress, disabled, aside, ...content }: Props) {
  return (
    <Tap
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onPress()}
      className={clsx(ROW, disabled && 'opacity-50')}
    >
      <View
        className={clsx(
          'h-6 w-6 items-center justify-center',
          role === 'radio' ? 'rounded-full' : 'rounded-badge',
          checked ? 'bg-bottle' : 'border-2 border-rule-strong bg-card',
        )}
      >
        {checked && <Icon as={Check} size={16} tone="white" />}
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="max-w-full grow basis-scaled-28 flex-row items-center gap-3">
          <RowContent {...content} />
        </View>
        {!!aside && (
          <Text variant="label" tone="body">
            {aside}
          </Text>
        )}
      </View>
    </Tap>
  );
}
