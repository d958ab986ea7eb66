import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import Coins from 'lucide-react-native/icons/coins';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo } from 'react';
import { View } from 'react-native';
import type { TradingSession } from '@trundle/shared/api/vendors';
import { featuredSession } from '@trundle/shared/discovery';
import { formatPence } from '@trundle/shared/money';
import Fact from '../../components/Fact';
import Text from '../../components/Text';
import { useChosenSession } from '../../hooks/useChosenSession';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { sessionChosen } from '../../store/basket';
import type { Offer } from '../../store/basketRules';
import { deliveryTerms } from '../../utils/deliveryWords';
import OpenBadge from '../common/OpenBadge';
import SessionStrip from '../common/SessionStrip';
import Signboard from './Signboard';

function VendorFront({ offer, sessionId }: { offer: Offer; sessionId: string | undefined }) {
  const navigation = useNavigation<ScreenProps<'Vendor'>['navigation']>();
  const dispatch = useAppDispatch();
  const { session, now } = useChosenSession(offer, sessionId);
  const { vendor } = offer;

  function choose(picked: TradingSession) {
    navigation.setParams({ sessionId: picked.id });
    dispatch(sessionChosen(picked));
  }

  return (
    <>
      <Signboard vendor={vendor}>
        <OpenBadge vendor={vendor} session={featuredSession(offer.sessions, now)} now={now} />
      </Signboard>
      {!!vendor.description && <Text>{vendor.description}</Text>}
      <SessionStrip offer={offer} session={session} now={now} onChoose={choose} />
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Fact icon={vendor.deliveryEnabled ? Bike : ShoppingBag}>{deliveryTerms(vendor)}</Fact>
        {vendor.minOrderPence > 0 && (
          <Fact icon={Coins}>Minimum order {formatPence(vendor.minOrderPence)}</Fact>
        )}
      </View>
    </>
  );
}

export default memo(VendorFront);
