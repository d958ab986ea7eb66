import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';
import FieldError from '../../components/forms/FieldError';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Text from '../../components/Text';

interface Props {
  label: string;
  value: string;
  error?: string;
  onPress(): void;
  className?: string;
}

/** A button styled as a text input, whose `onPress` opens a picker. */
export default function PickerField({ label, value, error, onPress, className }: Props) {
  const displayValue = value || 'Choose';
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Tap
        aria-label={`${label}: ${displayValue}`}
        onPress={onPress}
        className={clsx(
          'flex-row items-center gap-2 rounded-field border bg-card py-3 pl-4 pr-3',
          error ? 'border-chilli' : 'border-rule-strong',
        )}
      >
        <Text tone={value ? 'ink' : 'muted'} className="shrink grow">
          {displayValue}
        </Text>
        <Icon as={ChevronDown} tone="muted" />
      </Tap>
      <FieldError message={error} />
    </View>
  );
}
