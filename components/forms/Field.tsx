import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import clsx from 'clsx';
import { cssInterop } from 'nativewind';
import { useContext, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { tones } from '../../theme/colours';
import { InSheet } from '../InSheet';
import Text from '../Text';
import FieldError from './FieldError';

cssInterop(BottomSheetTextInput, { className: 'style' });

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export default function Field({ label, hint, error, className, ...input }: FieldProps) {
  const Input = (useContext(InSheet) ? BottomSheetTextInput : TextInput) as typeof TextInput;
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        placeholderTextColor={tones.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-field border bg-card px-4 py-3 font-text text-input text-ink',
          input.multiline ? 'min-h-24' : 'min-h-12',
          error ? 'border-chilli' : 'border-rule-strong focus:border-bottle',
        )}
        {...input}
      />
      {error ? <FieldError message={error} /> : !!hint && <Text variant="small">{hint}</Text>}
    </View>
  );
}
