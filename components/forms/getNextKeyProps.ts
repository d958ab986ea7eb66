import type { TextInputProps } from 'react-native';

/** Makes the return key a Next key that calls `focusNextField` and leaves the keyboard open. */
export function getNextKeyProps(focusNextField: () => void) {
  return {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } satisfies TextInputProps;
}
