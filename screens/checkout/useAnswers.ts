import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Profile } from '@trundle/shared/api/account';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Basket } from '../../store/basketRules';
import { draftSaved, startingAnswers, type CheckoutAnswers } from '../../store/checkoutDraft';
import { selectMyAllergens } from '../../store/myAllergens';
import { outcomeSeen } from '../../store/payment';

export type AnswersForm = UseFormReturn<CheckoutAnswers>;

/** The checkout form, saved on the device as it is typed. */
export function useAnswers(basket: Basket, profile?: Profile): AnswersForm {
  const dispatch = useAppDispatch();
  const offered = useAppSelector(selectMyAllergens);
  // Read once instead of subscribed to, or each keystroke would re-render the whole screen.
  const [defaultValues] = useState(() =>
    dispatch((_, getState) => startingAnswers(getState().checkoutDraft, basket, offered, profile)),
  );
  const form = useForm({ defaultValues, shouldFocusError: false });

  const { subscribe } = form;
  const { vendorId, id: sessionId } = basket.session;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values, type }) {
          dispatch(draftSaved({ answers: values, vendorId, sessionId, offered }));
          if (type === 'change') dispatch(outcomeSeen());
        },
      }),
    [subscribe, dispatch, vendorId, sessionId, offered],
  );
  return form;
}
