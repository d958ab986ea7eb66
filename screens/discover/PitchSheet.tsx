import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { VendorPin } from '@trundle/shared/api/vendors';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';

/** The vendors behind one marker, as at a market. */
export default function PitchSheet({ pins, onClose }: { pins: VendorPin[]; onClose(): void }) {
  const navigation = useNavigation();

  function open({ vendorId, sessionId }: VendorPin) {
    onClose();
    navigation.navigate('Vendor', { vendorId, sessionId });
  }

  return (
    <Sheet title={`${pins.length} vendors at this pitch`} onClose={onClose}>
      <RowGroup>
        {pins.map(pin => (
          <Row
            key={pin.vendorId}
            icon={Store}
            title={pin.name}
            detail={pin.openNow ? 'Open now' : 'Closed now'}
            onPress={() => open(pin)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
