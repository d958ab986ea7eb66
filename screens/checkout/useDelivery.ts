import { useController, useWatch } from 'react-hook-form';
import type { Profile } from '@trundle/shared/api/account';
import type { Fulfilment } from '@trundle/shared/api/orders';
import { FIELDS } from '@trundle/shared/fields';
import { deliveryProblem } from '@trundle/shared/orderCheck';
import { usePostcodePlace } from '../../hooks/usePostcodePlace';
import { useAppSelector } from '../../hooks/useStore';
import type { Basket } from '../../store/basketRules';
import type { AnswersForm } from './useAnswers';

export type Delivery = ReturnType<typeof useDelivery>;

/** Checks the address against the basket's pitch as it is typed. Only the customer switches to collection. */
export function useDelivery(
  { control }: AnswersForm,
  { vendor, session }: Basket,
  profile?: Profile,
) {
  const { field } = useController({ control, name: 'fulfilment' });
  // Blank until the postcode is complete, so that a keystroke does not re-render the screen.
  const postcode = useWatch({
    control,
    name: 'address.postcode',
    compute: text => FIELDS.postcode(text).value ?? '',
  });
  const lastAddress = useAppSelector(state => state.checkoutDraft.lastAddress);
  const savedAddress = [profile?.defaultAddress, lastAddress].find(
    address => address?.postcode === postcode,
  );

  const isDelivery = field.value === 'delivery';
  const place = usePostcodePlace(isDelivery ? postcode : '', savedAddress);
  return {
    fulfilment: field.value,
    place,
    errorMessage: isDelivery ? deliveryProblem(vendor, session, place.point ?? session) : null,
    selectFulfilment: (fulfilment: Fulfilment) => field.onChange(fulfilment),
  };
}
