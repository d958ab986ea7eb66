import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../components/Toast';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { outcomeSeen, selectPaymentProblem, selectPlacedOrderId } from '../store/payment';
import { resumePayment } from '../store/paymentOutcome';

/** Shows how a payment ended wherever the customer is by then, after a restart too. */
export function usePaymentOutcome() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const toast = useToast();
  const { push, reportCrash } = useServices();
  const placedOrderId = useAppSelector(selectPlacedOrderId);
  const problem = useAppSelector(selectPaymentProblem);
  const inCheckout = () => navigation.getState()?.routes.some(({ name }) => name === 'Checkout');

  const track = useEffectEvent(async (orderId: string) => {
    if (inCheckout()) navigation.navigate('Tabs', { screen: 'Orders' }, { pop: true });
    navigation.navigate('Tracking', { orderId });
    dispatch(outcomeSeen());
    if ((await push.permissionState()) === 'undetermined') await push.requestPermission();
  });

  const tell = useEffectEvent((message: string) => {
    const onPress = () => navigation.navigate('Tabs', { screen: 'Basket' }, { pop: true });
    if (!inCheckout()) toast({ message, action: { label: 'Basket', onPress } });
  });

  useEffect(() => void dispatch(resumePayment()).catch(reportCrash), [dispatch, reportCrash]);
  useEffect(() => void (placedOrderId && track(placedOrderId)), [placedOrderId]);
  useEffect(() => void (problem && tell(problem)), [problem]);
}
