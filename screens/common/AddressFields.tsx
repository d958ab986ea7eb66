import type { Control, FieldPath } from 'react-hook-form';
import { FIELDS } from '@trundle/shared/fields';
import FormField from '../../components/forms/FormField';
import { KEYBOARDS } from '../../components/forms/keyboards';
import type { TypedAddress } from '../../utils/typedAddress';

/** The three fields of a form's `address`. */
export default function AddressFields<Form extends { address: TypedAddress }>({
  control,
}: {
  control: Control<Form>;
}) {
  const part = (name: keyof TypedAddress) => ({
    control,
    name: `address.${name}` as FieldPath<Form>,
  });
  return (
    <>
      <FormField
        {...part('line1')}
        label="Address"
        rule={FIELDS.addressLine}
        {...KEYBOARDS.addressLine}
      />
      <FormField {...part('town')} label="Town" rule={FIELDS.town} {...KEYBOARDS.town} />
      <FormField
        {...part('postcode')}
        label="Postcode"
        rule={FIELDS.postcode}
        {...KEYBOARDS.postcode}
      />
    </>
  );
}
