import { usePreventRemove } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useEffect } from 'react';
import Banner from '../../components/Banner';
import Notice from '../../components/Notice';
import ChangeList from '../../components/orders/ChangeList';
import Screen from '../../components/Screen';
import Spinner from '../../components/Spinner';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { useProfileQuery } from '../../store/accountApi';
import { changesAcknowledged, selectBasket } from '../../store/basket';
import { outcomeSeen, selectPaymentProblem, selectPaymentStage } from '../../store/payment';
import { selectSignedIn } from '../../store/session';
import CheckoutForm from './CheckoutForm';

export default function CheckoutScreen({ navigation }: ScreenProps<'Checkout'>) {
  const dispatch = useAppDispatch();
  const basket = useAppSelector(selectBasket);
  const problem = useAppSelector(selectPaymentProblem);
  const profile = useProfileQuery(undefined, { skip: !useAppSelector(selectSignedIn) });
  // The bank's page opens from this screen, so it stays until the payment has been sent.
  usePreventRemove(useAppSelector(selectPaymentStage) === 'paying', () => {});
  useEffect(() => () => void dispatch(outcomeSeen()), [dispatch]);

  function chooseAgain() {
    dispatch(changesAcknowledged());
    if (basket)
      navigation.replace('Vendor', { vendorId: basket.vendor.id, sessionId: basket.session.id });
    else navigation.popTo('Tabs', { screen: 'Discover' });
  }

  if (profile.isLoading)
    return (
      <Screen title="Checkout">
        <Spinner />
      </Screen>
    );
  if (basket?.lines.length)
    return <CheckoutForm key={basket.session.id} basket={basket} profile={profile.currentData} />;
  return (
    <Screen title="Checkout">
      {!!problem && <Banner tone="chilli" title={problem} />}
      {!!basket?.changes.length && <ChangeList changes={basket.changes} />}
      <Notice
        icon={ShoppingBasket}
        title="Your basket is empty"
        action={{ label: 'Choose something else', onPress: chooseAgain }}
      />
    </Screen>
  );
}
