import clsx from 'clsx';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import type { TradingSession } from '@trundle/shared/api/vendors';
import { pitchWords } from '@trundle/shared/orderWords';
import { isListed } from '@trundle/shared/trading';
import Icon from '../../components/Icon';
import Strip from '../../components/Strip';
import Tap from '../../components/Tap';
import Text from '../../components/Text';
import type { Offer } from '../../store/basketRules';
import { dayAndHours, takesOrders } from '../../utils/sessionChoice';
import NoOrdersBanner from './NoOrdersBanner';

interface Props {
  offer: Pick<Offer, 'vendor' | 'sessions'>;
  session: TradingSession | undefined;
  now: number;
  onChoose(session: TradingSession): void;
}

/** The vendor's week, with the session being ordered for picked out, and why it takes no orders if so. */
export default function SessionStrip({ offer, session, now, onChoose }: Props) {
  const listed = offer.sessions.filter(each => isListed(each, now));
  return (
    <>
      <NoOrdersBanner offer={offer} session={session} now={now} />
      {listed.length > 0 && (
        <View role="radiogroup" aria-label="Ordering for" className="-mx-4 gap-1.5">
          <Text variant="tag" tone="muted" className="px-4">
            Ordering for
          </Text>
          <Strip items={listed} currentId={session?.id}>
            {(each, chosen) => (
              <Tap
                role="radio"
                aria-checked={chosen}
                onPress={() => onChoose(each)}
                className={clsx(
                  'grow flex-row items-center gap-2 rounded-field border px-3 py-2',
                  chosen ? 'border-bottle bg-bottle-tint' : 'border-rule bg-card',
                )}
              >
                <Icon as={chosen ? CircleCheck : Circle} tone={chosen ? 'bottle' : 'muted'} />
                <View className="shrink">
                  <Text variant="label">{dayAndHours(each, now)}</Text>
                  <Text variant="small" tone="body">
                    {pitchWords({ session: each })}
                  </Text>
                  {!takesOrders(offer.vendor, each, now) && (
                    <Text variant="tag" tone="amber">
                      No orders
                    </Text>
                  )}
                </View>
              </Tap>
            )}
          </Strip>
        </View>
      )}
    </>
  );
}
