import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import Table from 'lucide-react-native/icons/table';
import { View } from 'react-native';
import { listAllergens } from '@trundle/shared/allergenWords';
import type { Vendor } from '@trundle/shared/api/vendors';
import { formatPhone } from '@trundle/shared/fields/contact';
import Button from '../../components/Button';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import { useCall } from '../../hooks/useCall';
import { useAppSelector } from '../../hooks/useStore';
import { selectMyAllergens } from '../../store/myAllergens';
import HideClashesRow from '../common/HideClashesRow';
import KitchenStatement from '../common/KitchenStatement';

interface Props {
  vendor: Vendor;
  /** Undefined while clashing dishes are shown. */
  hiddenCount: number | undefined;
}

export default function AllergyCard({ vendor, hiddenCount }: Props) {
  const navigation = useNavigation();
  const callNumber = useCall();
  const avoided = useAppSelector(selectMyAllergens);
  return (
    <RowGroup>
      <Row
        title="My allergens"
        detail={listAllergens(avoided) || 'Choose yours, and we mark them on the menu'}
        onPress={() => navigation.navigate('MyAllergens')}
      />
      {avoided.length > 0 && <HideClashesRow hiddenCount={hiddenCount} />}
      <View className="pt-3">
        <KitchenStatement vendor={vendor} />
        <View className="-mx-2 flex-row flex-wrap justify-between">
          <Button
            look="quiet"
            size="small"
            icon={Table}
            label="Allergen chart"
            onPress={() => navigation.navigate('AllergenChart', { vendorId: vendor.id })}
          />
          <Button
            look="quiet"
            size="small"
            icon={Phone}
            label={formatPhone(vendor.phone)}
            spokenLabel={`Call ${formatPhone(vendor.phone)}`}
            onPress={() => callNumber(vendor.phone)}
          />
        </View>
      </View>
    </RowGroup>
  );
}
