import type { FlashListRef } from '@shopify/flash-list';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import List from '../../../components/List';
import Notice from '../../../components/Notice';
import { useStableRowCount } from '../../../hooks/vendor-mode/useStableRowCount';
import { LANES, type Lane, type Lanes } from '../../../utils/vendor-mode/lanes';
import NotificationsBanner from '../../common/NotificationsBanner';
import PausedBanner from '../PausedBanner';
import { LANE_LABELS } from './laneLabels';
import LateSheet from './LateSheet';
import ReasonSheet from './ReasonSheet';
import Ticket from './Ticket';
import type { TicketSheet } from './TicketActions';

interface Props {
  lanes: Lanes;
  lane: Lane;
  isStale: boolean;
  /** The list scrolls to `target.orderId` once for each `target` object. */
  target?: { orderId: string };
}

/** Lists the cancelled orders, then the orders in `lane`. */
function TicketList({ lanes, lane, isStale, target }: Props) {
  const list = useRef<FlashListRef<Order>>(null);
  const [sheet, setSheet] = useState<TicketSheet>();
  const [sheetCloseCount, setSheetCloseCount] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);

  const orders = useMemo(() => [...lanes.cancelled, ...lanes[lane]], [lanes, lane]);
  const liveOrders = LANES.flatMap(each => lanes[each]);
  const hasSeveralPitches = new Set(liveOrders.map(order => order.session.placeLabel)).size > 1;
  const sheetOrder = liveOrders.find(order => order.id === sheet?.orderId);
  const OrderSheet = sheet?.type === 'late' ? LateSheet : ReasonSheet;

  // A change to any of these shifts or uncovers every ticket, so they form the first row's key.
  const layoutKey = [lane, isStale, headerHeight, sheetCloseCount].join();
  const ticketKeys = orders.map(order => order.id + order.updatedAt);
  const stableTicketCount = useStableRowCount([layoutKey, ...ticketKeys]) - 1;

  // Cancelled orders are listed first, so this also brings a new cancellation into view.
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lane, lanes.cancelled.length]);

  const targetIndex = orders.findIndex(order => order.id === target?.orderId);
  const handledTarget = useRef<Props['target']>(undefined);
  useEffect(() => {
    if (targetIndex < 0 || handledTarget.current === target) return;
    handledTarget.current = target;
    if (targetIndex > 0) list.current?.scrollToIndex({ index: targetIndex, animated: false });
    else list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [target, targetIndex]);

  function closeSheet() {
    setSheet(undefined);
    setSheetCloseCount(count => count + 1);
  }

  return (
    <>
      <List
        ref={list}
        data={orders}
        tabIndex={0}
        keyExtractor={order => order.id}
        renderItem={({ item, index }) => (
          <Ticket
            order={item}
            showPitch={hasSeveralPitches}
            isForLaterDay={lanes.later.includes(item)}
            isStable={index < stableTicketCount}
            onOpenSheet={setSheet}
          />
        )}
        ListHeaderComponent={
          <View
            className="gap-2 pb-2"
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            <NotificationsBanner detail="You won't hear new orders arrive." />
            <PausedBanner />
          </View>
        }
        ListEmptyComponent={
          <Notice
            icon={ConciergeBell}
            title={LANE_LABELS[lane].empty}
            hint={LANE_LABELS[lane].hint}
          />
        }
      />
      {sheetOrder && <OrderSheet order={sheetOrder} onClose={closeSheet} />}
    </>
  );
}

export default memo(TicketList);
