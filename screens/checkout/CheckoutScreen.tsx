import { usePreventRemove } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useEffect } from 'react';
import Banner from '../../components/Banner';
import LoadingScreen from '../../components/LoadingScreen';
import Notice from '../../components/Notice';
import ChangeList from '../../components/orders/ChangeList';
import Screen from '../../components/Screen';
import { useHasPainted } from '../../components/useValueAfterPaint';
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
  const paymentError = useAppSelector(selectPaymentProblem);
  const profile = useProfileQuery(undefined, { skip: !useAppSelector(selectSignedIn) });
  const hasPainted = useHasPainted();
  // The 3-D Secure view is rendered by this screen, so it must stay mounted while the stage is 'paying'.
  usePreventRemove(useAppSelector(selectPaymentStage) === 'paying', () => {});
  useEffect(() => {
    return () => {
      dispatch(outcomeSeen());
    };
  }, [dispatch]);

  function returnToMenu() {
    dispatch(changesAcknowledged());
    if (basket)
      navigation.replace('Vendor', { vendorId: basket.vendor.id, sessionId: basket.session.id });
    else navigation.popTo('Tabs', { screen: 'Discover' });
  }

  if (profile.isLoading || !hasPainted) return <LoadingScreen title="Checkout" />;
  if (basket?.lines.length)
    return <CheckoutForm key={basket.session.id} basket={basket} profile={profile.currentData} />;
  return (
    <Screen title="Checkout">
      {!!paymentError && <Banner tone="chilli" title={paymentError} />}
      {!!basket?.changes.length && <ChangeList changes={basket.changes} />}
      <Notice
        icon={ShoppingBasket}
        title="Your basket is empty"
        action={{ label: 'Choose something else', onPress: returnToMenu }}
      />
    </Screen>
  );
}
