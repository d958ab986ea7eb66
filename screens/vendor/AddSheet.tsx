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

  async function add(line: OrderLine) {
    const agreed = session && (await addToBasket(offer.vendor, session, line));
    if (!agreed) return;
    if (agreed.id !== session.id) navigation.setParams({ sessionId: agreed.id });
    onClose();
  }

  return (
    <ItemSheet
      item={item}
      vendor={offer.vendor}
      shut={!session || !takesOrders(offer.vendor, session, now)}
      onChosen={add}
      onClose={onClose}
    />
  );
}
