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
  const { confirmAddition, addLine } = useAddToBasket();
  const { session, now } = useChosenSession(offer, sessionId);

  async function submitLine(line: OrderLine) {
    if (!session) return;
    const basketSession = await confirmAddition(session);
    if (!basketSession) return;
    // These updates are batched, so the sheet closes without re-rendering for the new basket.
    addLine(offer, basketSession, line);
    if (basketSession.id !== session.id) navigation.setParams({ sessionId: basketSession.id });
    onClose();
  }

  return (
    <ItemSheet
      item={item}
      vendor={offer.vendor}
      isClosed={!session || !takesOrders(offer.vendor, session, now)}
      onSubmit={submitLine}
      onClose={onClose}
    />
  );
}
