import Lock from 'lucide-react-native/icons/lock';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { FIELDS } from '@trundle/shared/fields';
import { optional, type FieldRule } from '@trundle/shared/fields/rule';
import Fact from '../../components/Fact';
import FormField from '../../components/forms/FormField';
import {
  brandOf,
  cardExpiry,
  cardNumber,
  digitsOf,
  formatCardNumber,
  formatExpiry,
  securityCodeFor,
} from '../../utils/cardFields';
import type { TypedCard } from './usePayer';

type Name = keyof TypedCard;

const HOLDER = optional(FIELDS.name);

interface Props {
  form: UseFormReturn<TypedCard>;
  onType(): void;
}

export default function CardFields({ form: { control, setValue, setFocus }, onType }: Props) {
  const number = useWatch({ control, name: 'number' });
  const { isSubmitted } = useFormState({ control });

  /** A field that tidies its digits as they are typed or pasted, and moves on once they are whole. */
  const digits = (
    name: Name,
    rule: FieldRule<unknown>,
    format: (text: string) => string,
    next?: Name,
  ) => ({
    control,
    name,
    rule,
    inputMode: 'numeric' as const,
    onChangeText(text: string) {
      const tidy = format(text);
      setValue(name, tidy, { shouldValidate: isSubmitted });
      onType();
      if (next && !rule(tidy).error) setFocus(next);
    },
  });

  return (
    <>
      <FormField
        {...digits('number', cardNumber, formatCardNumber, 'expiry')}
        label="Card number"
        hint={brandOf(number).niceType}
        autoComplete="cc-number"
      />
      <View className="flex-row gap-3">
        <FormField
          {...digits('expiry', cardExpiry, formatExpiry, 'securityCode')}
          label="Expiry date"
          placeholder="MM/YY"
          autoComplete="cc-exp"
          className="flex-1"
        />
        <FormField
          {...digits('securityCode', securityCodeFor(number), text => digitsOf(text).slice(0, 4))}
          label="Security code"
          autoComplete="cc-csc"
          className="flex-1"
        />
      </View>
      <FormField
        control={control}
        name="holder"
        label="Name on card"
        placeholder="If not the name above"
        rule={HOLDER}
        autoComplete="cc-name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <Fact icon={Lock} tone="muted">
        Your card details go straight to our payment service, and aren't saved in the app.
      </Fact>
    </>
  );
}
