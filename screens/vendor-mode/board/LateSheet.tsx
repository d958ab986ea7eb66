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
  const { submitStep, isSubmitting, errorMessage } = useTicketStep(order);
  // Captured on mount, so that a retry after a lost response sends the same `readyAt`.
  const [baseTime] = useState(() => startOfMinute(Math.max(now, toMs(order.readyAt))));

  async function delayOrder(readyAt: string) {
    if (await submitStep({ readyAt })) onClose();
  }

  return (
    <Sheet title={`${order.publicRef} is running late`} onClose={onClose}>
      <Text>We'll tell the customer the new time.</Text>
      <View className="gap-2">
        {DELAY_MINUTES.map(minutes => {
          const readyAt = toIso(addMinutes(baseTime, minutes));
          return (
            <Button
              key={minutes}
              label={`${minutes} more minutes, ${formatTime(readyAt)}`}
              look="secondary"
              disabled={isSubmitting}
              onPress={() => delayOrder(readyAt)}
            />
          );
        })}
      </View>
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
