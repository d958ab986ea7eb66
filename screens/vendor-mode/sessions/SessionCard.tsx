import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import type { OwnSession } from '@trundle/shared/api/trader';
import { formatHours, formatLondon } from '@trundle/shared/londonTime';
import { isOpen } from '@trundle/shared/trading';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Tap from '../../../components/Tap';
import Text from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { countSessionOrders, formatSessionTotals } from '../../../utils/vendor-mode/sessionTotals';

export default function SessionCard({
  session,
  onPress,
}: {
  session: OwnSession;
  onPress(): void;
}) {
  const now = useNow();
  return (
    <Card flush>
      <Tap onPress={onPress} className="flex-row items-center gap-3 p-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-3">
          <View className="min-w-16 items-center rounded-field bg-sunken px-1 py-2">
            <Text variant="heading" maxFontSizeMultiplier={1.5}>
              {formatLondon(session.startsAt, 'EEE')}
            </Text>
            <Text variant="tag" tone="body" maxFontSizeMultiplier={1.5}>
              {formatLondon(session.startsAt, 'd MMM')}
            </Text>
          </View>
          <View className="shrink grow basis-scaled-24 gap-0.5">
            <Text variant="strong">{session.placeLabel}</Text>
            <View className="flex-row flex-wrap items-center gap-1.5">
              <Text>{formatHours(session)}</Text>
              {isOpen(session, now) && <Badge label="Open" tone="bottle" solid />}
              {session.seriesId !== null && <Badge label="Weekly" icon={Repeat} />}
              {!session.acceptingOrders && <Badge label="Not taking orders" tone="amber" />}
            </View>
            {countSessionOrders(session) > 0 && (
              <Text variant="label" tone="bottle">
                {formatSessionTotals(session)}
              </Text>
            )}
          </View>
        </View>
        <Icon as={ChevronRight} tone="muted" />
      </Tap>
    </Card>
  );
}
