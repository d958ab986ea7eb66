import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { FIELDS } from '@trundle/shared/fields';
import FormField from '../../components/forms/FormField';
import { getNextKeyProps } from '../../components/forms/getNextKeyProps';
import { KEYBOARDS } from '../../components/forms/keyboards';
import type { TypedAddress } from '../../utils/typedAddress';

/** The three fields of `form`'s `address`. */
export default function AddressFields<Form extends { address: TypedAddress }>({
  form: { control, setFocus },
}: {
  form: UseFormReturn<Form>;
}) {
  const getPath = (name: keyof TypedAddress) => `address.${name}` as FieldPath<Form>;
  return (
    <>
      <FormField
        control={control}
        name={getPath('line1')}
        label="Address"
        rule={FIELDS.addressLine}
        {...KEYBOARDS.addressLine}
        {...getNextKeyProps(() => setFocus(getPath('town')))}
      />
      <FormField
        control={control}
        name={getPath('town')}
        label="Town"
        rule={FIELDS.town}
        {...KEYBOARDS.town}
        {...getNextKeyProps(() => setFocus(getPath('postcode')))}
      />
      <FormField
        control={control}
        name={getPath('postcode')}
        label="Postcode"
        rule={FIELDS.postcode}
        {...KEYBOARDS.postcode}
        enterKeyHint="done"
      />
    </>
  );
}
