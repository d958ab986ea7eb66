import clsx from 'clsx';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { formatDate, formatTime, londonDay } from '@trundle/shared/londonTime';
import {
  handoverStatus,
  isLive,
  moneyGoal,
  STATUS_LABELS,
  type OrderStatus,
} from '@trundle/shared/orderStatus';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Text from '../../components/Text';

function Dot({ status, isReached }: { status: OrderStatus; isReached: boolean }) {
  if (!isReached) return <View className="m-[7px] h-2.5 w-2.5 rounded-full bg-rule-strong" />;
  const isFailure = moneyGoal(status) === 'returned';
  return (
    <View
      className={clsx(
        'h-6 w-6 items-center justify-center rounded-full',
        isFailure ? 'bg-chilli' : 'bg-bottle',
      )}
    >
      <Icon as={isFailure ? X : Check} size={14} tone="white" />
    </View>
  );
}

/** What has happened and when, followed by the steps still to come. */
export default function Timeline({ order, now }: { order: Order; now: number }) {
  const steps: OrderStatus[] = isLive(order.status)
    ? ['placed', 'accepted', handoverStatus(order.fulfilment), 'completed']
    : order.timeline.map(entry => entry.status);
  const timeOf = (status?: OrderStatus) =>
    order.timeline.find(entry => entry.status === status)?.at;
  const format = (at: string) =>
    londonDay(at) === londonDay(now) ? formatTime(at) : `${formatDate(at)}, ${formatTime(at)}`;

  return (
    <Card flush role="list" aria-label="Progress" className="p-4">
      {steps.map((status, index) => {
        const at = timeOf(status);
        const next = steps[index + 1];
        return (
          <View
            key={status}
            accessible
            role="listitem"
            aria-label={`${STATUS_LABELS[status]}, ${at ? format(at) : 'still to come'}`}
            className="flex-row gap-3"
          >
            <View className="items-center">
              <Dot status={status} isReached={!!at} />
              {next && (
                <View className={clsx('w-0.5 flex-1', timeOf(next) ? 'bg-bottle' : 'bg-rule')} />
              )}
            </View>
            <View
              className={clsx('flex-1 flex-row flex-wrap justify-between gap-x-3', next && 'pb-4')}
            >
              <Text
                variant={status === order.status ? 'strong' : 'body'}
                tone={at ? 'ink' : 'muted'}
              >
                {STATUS_LABELS[status]}
              </Text>
              {!!at && <Text tone="muted">{format(at)}</Text>}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
