import clsx from 'clsx';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { isLive } from '@trundle/shared/orderStatus';
import Awning from '../../components/Awning';
import { describeTiming } from '../../components/orders/orderPhrases';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colours, TINTS, tones } from '../../theme/colours';
import { describeStatus } from './trackingWords';

const REFERENCE_CAPTIONS = { collection: 'Show this at the hatch', delivery: 'Your reference' };

/** The order's status and, while it is live, its reference in large type. */
export default function StatusTicket({ order, now }: { order: Order; now: number }) {
  const { title, detail } = describeStatus(order);
  useAnnouncement(`${title}. ${detail}`);
  const live = isLive(order.status);
  const finalTone = order.status === 'completed' ? 'bottle' : 'chilli';
  const spokenReference = `Reference ${[...order.publicRef].join(' ')}`;

  return (
    <View className={clsx('overflow-hidden rounded-card', live ? 'bg-bottle' : TINTS[finalTone])}>
      <Awning
        stripes={13}
        height={24}
        paint={live ? colours.saffron : tones[finalTone]}
        ground={colours.card}
      />
      <View className="gap-4 p-4">
        <View role="status" className="gap-1">
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            tone={live ? 'white' : finalTone}
            maxFontSizeMultiplier={1.5}
            className="text-center"
          >
            {title}
          </Text>
          <Text tone={live ? 'white' : 'body'} className="text-center">
            {detail}
          </Text>
        </View>
        {live ? (
          <View className="items-center gap-1 rounded-field border border-dashed border-saffron px-1 py-3">
            <Text variant="label" tone="white" className="text-center">
              {REFERENCE_CAPTIONS[order.fulfilment]}
            </Text>
            <View accessible role="img" aria-label={spokenReference} className="max-w-full">
              <Text
                variant="hero"
                tone="saffron"
                maxFontSizeMultiplier={1}
                className="text-center tracking-[2px]"
              >
                {order.publicRef}
              </Text>
            </View>
            <Text variant="strong" tone="white" className="text-center">
              {describeTiming(order, now)}
            </Text>
          </View>
        ) : (
          <Text variant="label" className="text-center">
            Reference {order.publicRef}
          </Text>
        )}
      </View>
    </View>
  );
}
