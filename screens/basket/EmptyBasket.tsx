import { useNavigation } from '@react-navigation/native';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { Vendor } from '@trundle/shared/api/vendors';
import Button from '../../components/Button';
import Notice from '../../components/Notice';

/** `vendor` is whoever the basket last held food from. */
export default function EmptyBasket({ vendor }: { vendor?: Vendor }) {
  const navigation = useNavigation();
  return (
    <Notice
      icon={ShoppingBasket}
      title="Your basket is empty"
      hint="See who's cooking near you."
      action={{
        label: 'Find food',
        onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
      }}
    >
      {vendor && (
        <Button
          look="quiet"
          label={`Back to ${vendor.name}`}
          onPress={() => navigation.navigate('Vendor', { vendorId: vendor.id })}
        />
      )}
    </Notice>
  );
}
