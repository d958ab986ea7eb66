import { Linking } from 'react-native';
import { resolveRoute } from '@trundle/shared/api/routes';
import { useToast } from '../../components/Toast';
import { useServices } from '../useServices';

/** Opens the printable allergen chart of the vendor with `id` in the system browser. */
export function usePrintChart() {
  const { apiUrl } = useServices();
  const toast = useToast();
  return (id: string) =>
    Linking.openURL(apiUrl + resolveRoute('GET /v1/vendors/:id/allergen-chart', { id }).path).catch(
      () => toast({ message: "We couldn't open a browser on this phone." }),
    );
}
