import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { PushTarget } from '@trundle/shared/api/push';
import { MESSAGES } from '@trundle/shared/messages';
import { useToast } from '../components/Toast';
import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../hooks/useStore';

/** Handles notification taps, in-app toasts for pushes without permission, and session expiry. */
export function useArrivals() {
  const navigation = useNavigation();
  const { push } = useServices();
  const toast = useToast();
  const expired = useAppSelector(state => state.session.expired);

  useEffect(() => {
    function openTarget(target: PushTarget) {
      if (target.screen === 'board')
        navigation.navigate('Board', { orderId: target.orderId }, { pop: true });
      else if (target.screen === 'order')
        navigation.navigate('Tracking', { orderId: target.orderId });
      else
        navigation.navigate('Vendor', { vendorId: target.vendorId, sessionId: target.sessionId });
    }
    const unsubscribeFromTaps = push.onOpen(openTarget);
    const unsubscribeFromMessages = push.onMessage(async ({ title, target }) => {
      if ((await push.permissionState()) === 'granted') return;
      toast({ message: title, action: { label: 'View', onPress: () => openTarget(target) } });
    });
    return () => {
      unsubscribeFromTaps();
      unsubscribeFromMessages();
    };
  }, [navigation, push, toast]);

  useEffect(() => {
    if (!expired) return;
    toast({
      message: MESSAGES.signInAgain,
      action: { label: 'Sign in', onPress: () => navigation.navigate('SignIn') },
    });
  }, [expired, navigation, toast]);
}
