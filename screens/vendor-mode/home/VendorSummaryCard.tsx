import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { View } from 'react-native';
import type { OwnSession, OwnVendor } from '@trundle/shared/api/trader';
import { formatDay, formatHours } from '@trundle/shared/londonTime';
import { formatPence } from '@trundle/shared/money';
import { isOpen } from '@trundle/shared/trading';
import Card from '../../../components/Card';
import CuisineTile from '../../../components/CuisineTile';
import Fact from '../../../components/Fact';
import Text from '../../../components/Text';
import { countSessionOrders } from '../../../utils/vendor-mode/sessionTotals';
import OpenBadge from '../../common/OpenBadge';
import StatRow from '../StatRow';

interface Props {
  vendor: OwnVendor;
  sessions: OwnSession[];
  now: number;
}

/** Shows the open session, or else the first of `sessions`, with its totals. */
function VendorSummaryCard({ vendor, sessions, now }: Props) {
  const session = sessions.find(each => isOpen(each, now)) ?? sessions[0];
  const sessionStats = session && {
    Orders: countSessionOrders(session),
    Takings: formatPence(session.takingsPence),
  };
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <CuisineTile cuisines={vendor.cuisines} size={60} />
        <View className="max-w-full items-start gap-1">
          <Text role="heading" aria-level={2} variant="heading">
            {vendor.name}
          </Text>
          <OpenBadge vendor={vendor} session={session} now={now} />
        </View>
      </View>
      {session && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          <Fact icon={Clock}>
            {formatDay(session.startsAt, now)}, {formatHours(session)}
          </Fact>
          <Fact icon={MapPin}>{session.placeLabel}</Fact>
        </View>
      )}
      <StatRow stats={{ ...sessionStats, Followers: vendor.followerCount }} />
    </Card>
  );
}

export default memo(VendorSummaryCard);
