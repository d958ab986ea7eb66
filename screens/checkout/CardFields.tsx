import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { FIELDS } from '@trundle/shared/fields';
import { optional } from '@trundle/shared/fields/rule';
import Fact from '../../components/Fact';
import FormField from '../../components/forms/FormField';
import { getNextKeyProps } from '../../components/forms/getNextKeyProps';
import { useAppDispatch } from '../../hooks/useStore';
import { outcomeSeen } from '../../store/payment';
import {
  brandOf,
  cardExpiry,
  parseCardNumber,
  digitsOf,
  formatCardNumber,
  formatExpiry,
  securityCodeFor,
} from '../../utils/cardFields';
import type { TypedCard } from './usePayer';

const HOLDER_RULE = optional(FIELDS.name);
const MAX_SECURITY_CODE_LENGTH = 4;

/** Formats digits as they are typed or pasted, and focuses the next field once a value is valid. */
function CardFields({ form }: { form: UseFormReturn<TypedCard> }) {
  const { control, setValue, setFocus, clearErrors } = form;
  const dispatch = useAppDispatch();
  const number = useWatch({ control, name: 'number' });

  function updateField(name: keyof TypedCard, value: string) {
    setValue(name, value);
    clearErrors(name);
    dispatch(outcomeSeen());
  }

  function updateNumber(text: string) {
    const formatted = formatCardNumber(text);
    updateField('number', formatted);
    if (!parseCardNumber(formatted).error) setFocus('expiry');
  }

  function updateExpiry(text: string) {
    const formatted = formatExpiry(text);
    updateField('expiry', formatted);
    if (!cardExpiry(formatted).error) setFocus('securityCode');
  }

  function updateSecurityCode(text: string) {
    updateField('securityCode', digitsOf(text).slice(0, MAX_SECURITY_CODE_LENGTH));
  }

  return (
    <>
      <FormField
        control={control}
        name="number"
        label="Card number"
        hint={brandOf(number).niceType || 'Debit or credit card'}
        rule={parseCardNumber}
        inputMode="numeric"
        autoComplete="cc-number"
        onChangeText={updateNumber}
        {...getNextKeyProps(() => setFocus('expiry'))}
      />
      <View className="flex-row gap-3">
        <FormField
          control={control}
          name="expiry"
          label="Expiry date"
          placeholder="MM/YY"
          rule={cardExpiry}
          inputMode="numeric"
          autoComplete="cc-exp"
          onChangeText={updateExpiry}
          {...getNextKeyProps(() => setFocus('securityCode'))}
          className="flex-1"
        />
        <FormField
          control={control}
          name="securityCode"
          label="Security code"
          rule={securityCodeFor(number)}
          inputMode="numeric"
          autoComplete="cc-csc"
          enterKeyHint="done"
          onChangeText={updateSecurityCode}
          className="flex-1"
        />
      </View>
      <FormField
        control={control}
        name="holder"
        label="Name on card"
        hint="Only if it differs from your name above"
        rule={HOLDER_RULE}
        autoComplete="cc-name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Fact icon={Lock} tone="muted">
        Your card details go straight to our payment service, and aren't saved in the app.
      </Fact>
    </>
  );
}

export default memo(CardFields);
