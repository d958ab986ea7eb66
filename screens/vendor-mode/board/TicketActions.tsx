import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { isLive, mayDelay } from '@trundle/shared/orderStatus';
import Button from '../../../components/Button';
import FieldError from '../../../components/forms/FieldError';
import { useCall } from '../../../hooks/useCall';
import { useTicketStep } from '../../../hooks/vendor-mode/useTicketStep';
import { getNextStep } from '../../../utils/vendor-mode/tickets';

export interface TicketSheet {
  orderId: string;
  type: 'late' | 'reason';
}

export interface TicketProps {
  order: Order;
  /** False just after the ticket has changed or moved. Its buttons then ignore taps. */
  isStable: boolean;
  /** Omits the primary button, so that an order for another day is not marked ready by mistake. */
  isForLaterDay: boolean;
  onOpenSheet(sheet: TicketSheet): void;
}

export default function TicketActions({
  order,
  isStable,
  isForLaterDay,
  onOpenSheet,
}: TicketProps) {
  const { navigate } = useNavigation();
  const callNumber = useCall();
  const { submitStep, isSubmitting, errorMessage } = useTicketStep(order);
  const isOrderLive = isLive(order.status);
  const next = getNextStep(order);
  const getButtonProps = (label: string) => ({
    label,
    spokenLabel: `${label}, ${order.publicRef}`,
    inert: !isStable,
  });
  const openSheet = (type: TicketSheet['type']) => onOpenSheet({ orderId: order.id, type });

  async function submitNextStep() {
    const failure = await submitStep(next.step);
    // Acknowledging reveals the lines but changes the lane, so the board follows the order.
    if (!failure && next.step === 'allergy-seen')
      navigate('Board', { orderId: order.id }, { pop: true });
  }

  return (
    <View className="gap-1">
      {isOrderLive && (
        <View className="-mx-2 flex-row flex-wrap justify-between">
          {!!order.phone && (
            <Button
              {...getButtonProps('Call')}
              onPress={() => callNumber(order.phone)}
              icon={Phone}
              look="quiet"
              size="small"
            />
          )}
          {mayDelay(order.status) && (
            <Button
              {...getButtonProps('Running late')}
              onPress={() => openSheet('late')}
              look="quiet"
              size="small"
            />
          )}
          <Button
            {...getButtonProps(order.status === 'placed' ? 'Reject' : 'Cancel')}
            onPress={() => openSheet('reason')}
            look="quietDanger"
            size="small"
          />
        </View>
      )}
      {/* Above the button, because the space below it may be scrolled out of view. */}
      <FieldError message={errorMessage} />
      {!isForLaterDay && (
        <Button
          {...getButtonProps(next.label)}
          onPress={submitNextStep}
          look={isOrderLive ? 'primary' : 'secondary'}
          size={isOrderLive ? 'large' : 'regular'}
          busy={isSubmitting}
          className={errorMessage ? 'mt-1' : undefined}
        />
      )}
    </View>
  );
}
