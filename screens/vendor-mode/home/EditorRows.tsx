import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Gauge from 'lucide-react-native/icons/gauge';
import Store from 'lucide-react-native/icons/store';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import Wheat from 'lucide-react-native/icons/wheat';
import { memo } from 'react';
import type { Menu } from '@trundle/shared/api/menu';
import { formatLondon } from '@trundle/shared/londonTime';
import { isItemOnSale, itemsOf } from '@trundle/shared/menuRules';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { countOf } from '../../../utils/countOf';
import { listDrafts } from '../../../utils/vendor-mode/saleState';

function EditorRows({ menu }: { menu: Menu }) {
  const { navigate } = useNavigation();
  const onSaleCount = itemsOf(menu).filter(isItemOnSale).length;
  const draftCount = listDrafts(menu).length;
  const confirmedAt = menu.allergensConfirmedAt;

  return (
    <RowGroup>
      <Row
        icon={Gauge}
        title="Rush controls"
        detail="Pause, limit orders, mark sold out"
        onPress={() => navigate('Rush')}
      />
      <Row
        icon={UtensilsCrossed}
        title="Menu"
        detail={`${countOf(onSaleCount, 'dish', 'dishes')} on sale`}
        onPress={() => navigate('MenuEditor')}
      >
        {draftCount > 0 && (
          <Text variant="small" tone="chilli">
            {countOf(draftCount, 'draft needs', 'drafts need')} allergens
          </Text>
        )}
      </Row>
      <Row
        icon={CalendarDays}
        title="Sessions"
        detail="Pitches, hours and takings"
        onPress={() => navigate('Sessions')}
      />
      <Row icon={Wheat} title="Allergen chart" onPress={() => navigate('OwnChart')}>
        <Text variant="small" tone={confirmedAt ? 'muted' : 'amber'}>
          {confirmedAt
            ? `Confirmed ${formatLondon(confirmedAt, 'd MMM yyyy')}`
            : 'Check it and confirm it'}
        </Text>
      </Row>
      <Row
        icon={Store}
        title="Vendor profile"
        detail="Details, delivery, advance orders"
        onPress={() => navigate('VendorProfile')}
      />
      <Row
        icon={Eye}
        title="See what customers see"
        onPress={() => navigate('Vendor', { vendorId: menu.vendorId })}
      />
    </RowGroup>
  );
}

export default memo(EditorRows);
