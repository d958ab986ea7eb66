import clsx from 'clsx';
import { View } from 'react-native';
import type { Order } from '@trundle/shared/api/orders';
import { isLive } from '@trundle/shared/orderStatus';
import Awning from '../../components/Awning';
import { describeTiming } from '../../components/orders/orderPhrases';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colours, TINTS, tones } from '../../theme/colours';
import { statusWords } from './trackingWords';

const USES = { collection: 'Show this at the hatch', delivery: 'Your reference' };

/** Where the order stands, with its reference large enough to read across a counter. */
export default function StatusTicket({ order, now }: { order: Order; now: number }) {
  const { title, detail } = statusWords(order);
  useAnnouncement(`${title}. ${detail}`);
  const live = isLive(order.status);
  const ending = order.status === 'completed' ? 'bottle' : 'chilli';
  const spelt = `Reference ${[...order.publicRef].join(' ')}`;

  return (
    <View className={clsx('overflow-hidden rounded-card', live ? 'bg-bottle' : TINTS[ending])}>
      <Awning
        stripes={13}
        height={24}
        paint={live ? colours.saffron : tones[ending]}
        ground={colours.card}
      />
      <View className="gap-4 p-4">
        <View role="status" className="gap-1">
          <Text
            role="heading"
            aria-level={2}
            variant="title"
            tone={live ? 'white' : ending}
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
          <View className="items-center gap-1 rounded-field border border-dashed border-saffron p-3">
            <Text variant="label" tone="white" className="text-center">
              {USES[order.fulfilment]}
            </Text>
            <View accessible role="img" aria-label={spelt} className="max-w-full">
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
