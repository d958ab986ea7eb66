import { useMemo } from 'react';
import type { OwnVendor } from '@trundle/shared/api/trader';
import { toMs } from '@trundle/shared/londonTime';
import Pending from '../../../components/Pending';
import Screen from '../../../components/Screen';
import { useValueAfterPaint } from '../../../components/useValueAfterPaint';
import { useKeepFresh } from '../../../hooks/useKeepFresh';
import { useNow } from '../../../hooks/useNow';
import { useOwnSessions } from '../../../hooks/vendor-mode/useOwnSessions';
import { useOwnMenuQuery } from '../../../store/vendor-mode/ownMenuApi';
import { listSetupSteps } from '../../../utils/vendor-mode/setupSteps';
import NotificationsBanner from '../../common/NotificationsBanner';
import OfflineBanner from '../../common/OfflineBanner';
import PausedBanner from '../PausedBanner';
import EditorRows from './EditorRows';
import MainAction from './MainAction';
import SetupChecklist from './SetupChecklist';
import VendorSummaryCard from './VendorSummaryCard';

export default function VendorDashboard({ vendor }: { vendor: OwnVendor }) {
  const now = useNow();
  const menuQuery = useOwnMenuQuery(undefined, { refetchOnMountOrArgChange: true });
  const upcoming = useOwnSessions('upcoming');
  useKeepFresh(upcoming.query);

  // Deferred so that a stock tap on the screen above this one does not wait for these counts.
  const menu = useValueAfterPaint(menuQuery.data);
  const sessions = useMemo(
    () => upcoming.sessions?.filter(session => toMs(session.endsAt) > now),
    [upcoming.sessions, now],
  );
  const steps = menu && sessions ? listSetupSteps({ vendor, menu, sessions }, now) : [];

  return (
    <Screen title="Vendor mode" footer={<MainAction steps={steps} />}>
      <OfflineBanner detail="New orders can't reach you until you have signal." />
      {menu && sessions ? (
        <>
          <VendorSummaryCard vendor={vendor} sessions={sessions} now={now} />
          <PausedBanner />
          <SetupChecklist steps={steps} />
          <NotificationsBanner detail="You won't hear new orders arrive." />
          <EditorRows menu={menu} />
        </>
      ) : (
        <Pending what="your stall" query={menu ? upcoming.query : menuQuery} />
      )}
    </Screen>
  );
}
