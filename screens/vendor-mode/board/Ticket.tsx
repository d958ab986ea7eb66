import { memo } from 'react';
import { View } from 'react-native';
import { awaitsAllergyCheck, isLive } from '@trundle/shared/orderStatus';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import { formatOrderLines } from '../../../utils/vendor-mode/tickets';
import AllergyBanner from './AllergyBanner';
import CancelledBanner from './CancelledBanner';
import HandoverAllergens from './HandoverAllergens';
import TicketActions, { type TicketProps } from './TicketActions';
import TicketBody from './TicketBody';
import TicketHeader from './TicketHeader';

interface Props extends TicketProps {
  showPitch: boolean;
}

function Ticket({ showPitch, ...props }: Props) {
  const { order } = props;
  const isOrderLive = isLive(order.status);
  const areLinesHidden = order.status === 'accepted' && awaitsAllergyCheck(order);
  return (
    <Card flush role="article" aria-label={`Order ${order.publicRef}`}>
      {isOrderLive ? <AllergyBanner order={order} /> : <CancelledBanner order={order} />}
      <View className="gap-2 p-4">
        <TicketHeader order={order} showPitch={showPitch} />
        {!isOrderLive && (
          <Text tone="muted" className="line-through">
            {formatOrderLines(order)}
          </Text>
        )}
        {areLinesHidden && (
          <Text>This order was accepted automatically. Read the allergy to see what to make.</Text>
        )}
        {isOrderLive && !areLinesHidden && (
          <>
            <TicketBody order={order} />
            <HandoverAllergens order={order} />
          </>
        )}
        <TicketActions {...props} />
      </View>
    </Card>
  );
}

export default memo(Ticket);
