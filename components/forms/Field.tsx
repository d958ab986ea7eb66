import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import clsx from 'clsx';
import { cssInterop } from 'nativewind';
import { useContext, useEffect, useRef, useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { tones } from '../../theme/colours';
import { InSheet } from '../InSheet';
import Text from '../Text';
import FieldError from './FieldError';
import { TrackFieldContext } from './useScrollToFocusedField';

cssInterop(BottomSheetTextInput, { className: 'style' });

// With the font's narrow proportional 1 and space, "M1 1AE" reads as "M11AE".
const INPUT_TEXT: TextStyle = { fontVariant: ['tabular-nums'], letterSpacing: 0.3 };

export interface FieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export default function Field({ label, hint, error, className, ...input }: FieldProps) {
  const Input = (useContext(InSheet) ? BottomSheetTextInput : TextInput) as typeof TextInput;
  const trackField = useContext(TrackFieldContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);

  // `error` is a dependency because showing it makes the field taller.
  useEffect(() => {
    if (isFocused && containerRef.current) return trackField(containerRef.current);
  }, [trackField, isFocused, error]);

  return (
    <View ref={containerRef} className={clsx('gap-1.5', className)}>
      <Text variant="label" aria-hidden>
        {label}
      </Text>
      <Input
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error ?? hint}
        placeholderTextColor={tones.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        // On iOS the enclosing scroll view follows the caret only if the input does not scroll.
        scrollEnabled={false}
        style={INPUT_TEXT}
        className={clsx(
          'rounded-field border bg-card px-4 py-3 font-text text-input text-ink',
          input.multiline ? 'min-h-24' : 'min-h-12',
          error ? 'border-chilli' : 'border-rule-strong focus:border-bottle',
        )}
        {...input}
        onFocus={event => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
      />
      {error ? <FieldError message={error} /> : !!hint && <Text variant="small">{hint}</Text>}
    </View>
  );
}
