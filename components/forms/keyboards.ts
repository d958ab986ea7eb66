import { Platform, type TextInputProps } from 'react-native';

/** The keyboard and autofill for each kind of field. */
export const KEYBOARDS = {
  name: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
  email: { autoComplete: 'email', inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { autoComplete: 'tel', inputMode: 'tel' },
  code: { autoComplete: 'one-time-code', inputMode: 'numeric' },
  // Not 'address-line1', which React Native maps to Android's hint for the county.
  addressLine: {
    autoComplete: 'street-address',
    textContentType: 'streetAddressLine1',
    autoCapitalize: 'words',
  },
  town: {
    autoComplete: Platform.OS === 'android' ? 'postal-address-locality' : undefined,
    textContentType: 'addressCity',
    autoCapitalize: 'words',
  },
  postcode: { autoComplete: 'postal-code', autoCapitalize: 'characters', autoCorrect: false },
  decimal: { inputMode: 'decimal' },
  whole: { inputMode: 'numeric' },
} satisfies Record<string, TextInputProps>;
