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
  const postcode = useWatch({ control, name: 'address.postcode' });
  const lastAddress = useAppSelector(state => state.checkoutDraft.lastAddress);
  const known = [profile?.defaultAddress, lastAddress].find(
    each => each?.postcode === FIELDS.postcode(postcode).value,
  );

  const wanted = field.value === 'delivery';
  const place = usePostcodePlace(wanted ? postcode : '', known);
  return {
    fulfilment: field.value,
    place,
    problem: wanted ? deliveryProblem(vendor, session, place.point ?? session) : null,
    choose: (fulfilment: Fulfilment) => field.onChange(fulfilment),
  };
}
