import { addMinutes } from 'date-fns/addMinutes';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useState } from 'react';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatTime, toIso, toMs } from '@trundle/shared/londonTime';
import Button from '../../../components/Button';
import FieldError from '../../../components/forms/FieldError';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { useTicketStep } from '../../../hooks/vendor-mode/useTicketStep';

const DELAY_MINUTES = [5, 10, 15, 30];

export default function LateSheet({ order, onClose }: { order: Order; onClose(): void }) {
  const now = useNow();
  const { submitStep, isSubmitting } = useTicketStep(order);
  // Captured on mount, so that a retry after a lost response sends the same `readyAt`.
  const [baseTime] = useState(() => startOfMinute(Math.max(now, toMs(order.readyAt))));
  const [pendingReadyAt, setPendingReadyAt] = useState<string>();
  // The ticket's own error resets when the order is updated, which may be why the request failed.
  const [errorMessage, setErrorMessage] = useState<string>();

  async function delayOrder(readyAt: string) {
    setPendingReadyAt(readyAt);
    setErrorMessage(undefined);
    const failure = await submitStep({ readyAt });
    setPendingReadyAt(undefined);
    if (failure) setErrorMessage(failure.message);
    else onClose();
  }

  return (
    <Sheet title={`${order.publicRef} is running late`} onClose={onClose}>
      <Text>We'll tell the customer the new time.</Text>
      {/* Above the buttons, so that they do not move before a retry. */}
      <FieldError message={errorMessage} />
      <View className="gap-2">
        {DELAY_MINUTES.map(minutes => {
          const readyAt = toIso(addMinutes(baseTime, minutes));
          return (
            <Button
              key={minutes}
              label={`${minutes} more minutes, ${formatTime(readyAt)}`}
              look="secondary"
              busy={readyAt === pendingReadyAt}
              disabled={isSubmitting && readyAt !== pendingReadyAt}
              onPress={() => delayOrder(readyAt)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
