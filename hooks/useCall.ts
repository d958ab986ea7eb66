import { Linking } from 'react-native';
import { formatPhone } from '@trundle/shared/fields/contact';
import { useToast } from '../components/Toast';

/** Dials a number or, on a device that cannot, shows it. */
export function useCall() {
  const toast = useToast();
  return (phone: string) =>
    Linking.openURL(`tel:${phone}`).catch(() =>
      toast({ message: `This device can't make calls. Ring ${formatPhone(phone)}.` }),
    );
}
