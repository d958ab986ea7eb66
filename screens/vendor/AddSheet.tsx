import { useNavigation } from '@react-navigation/native';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { useAddToBasket } from '../../hooks/useAddToBasket';
import { useChosenSession } from '../../hooks/useChosenSession';
import type { ScreenProps } from '../../navigation/types';
import type { Offer } from '../../store/basketRules';
import { takesOrders } from '../../utils/sessionChoice';
import ItemSheet from '../item/ItemSheet';

interface Props {
  offer: Offer;
  item: MenuItem;
  sessionId: string | undefined;
  onClose(): void;
}

export default function AddSheet({ offer, item, sessionId, onClose }: Props) {
  const navigation = useNavigation<ScreenProps<'Vendor'>['navigation']>();
  const addToBasket = useAddToBasket();
  const { session, now } = useChosenSession(offer, sessionId);

  async function addLine(line: OrderLine) {
    if (!session) return;
    const basketSession = await addToBasket(offer, session, line);
    if (!basketSession) return;
    if (basketSession.id !== session.id) navigation.setParams({ sessionId: basketSession.id });
    onClose();
  }

  return (
    <ItemSheet
      item={item}
      vendor={offer.vendor}
      isClosed={!session || !takesOrders(offer.vendor, session, now)}
      onSubmit={addLine}
      onClose={onClose}
    />
  );
}
