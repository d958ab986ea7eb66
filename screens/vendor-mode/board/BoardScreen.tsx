import Gauge from 'lucide-react-native/icons/gauge';
import { useEffect, useEffectEvent } from 'react';
import { LIMITS } from '@trundle/shared/limits';
import Button from '../../../components/Button';
import Screen from '../../../components/Screen';
import ScrollablePending from '../../../components/ScrollablePending';
import { useValueAfterPaint } from '../../../components/useValueAfterPaint';
import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';
import { useLanes } from '../../../hooks/vendor-mode/useLanes';
import { useSelectedLane } from '../../../hooks/vendor-mode/useSelectedLane';
import type { ScreenProps } from '../../../navigation/types';
import { selectOnline } from '../../../store/connection';
import { useBoardQuery } from '../../../store/vendor-mode/boardApi';
import { LANES } from '../../../utils/vendor-mode/lanes';
import AfterFirstPaint from '../AfterFirstPaint';
import LaneBar from './LaneBar';
import StaleBanner from './StaleBanner';
import TicketList from './TicketList';

export default function BoardScreen({ navigation, route: { params } }: ScreenProps<'Board'>) {
  const { keepAwake } = useServices();
  const online = useAppSelector(selectOnline);
  const query = useBoardQuery(undefined, {
    pollingInterval: LIMITS.orderPollMs,
    refetchOnMountOrArgChange: true,
  });
  const board = query.currentData;
  const lanes = useLanes(board);
  const [selectedLane, setSelectedLane] = useSelectedLane(lanes);
  // Deferred so that the tab responds before its tickets render.
  const renderedLane = useValueAfterPaint(selectedLane);
  const isStale = !online || !!query.error;

  useEffect(() => keepAwake(), [keepAwake]);

  const targetLane = LANES.find(lane => lanes[lane].some(order => order.id === params?.orderId));
  const isTargetLoaded = targetLane !== undefined;
  const selectTargetLane = useEffectEvent(() => {
    if (targetLane) setSelectedLane(targetLane);
  });
  // Runs once for each new `params`, as soon as its order is on the board.
  useEffect(() => selectTargetLane(), [params, isTargetLoaded]);

  return (
    <Screen
      title="Live orders"
      scroll={false}
      actions={
        <Button
          label="Rush"
          spokenLabel="Rush controls"
          icon={Gauge}
          look="secondary"
          size="small"
          onPress={() => navigation.navigate('Rush')}
        />
      }
      footer={
        board && <LaneBar lanes={lanes} selectedLane={selectedLane} onSelect={setSelectedLane} />
      }
    >
      {board && isStale && <StaleBanner online={online} fetchedAt={board.now} />}
      {board ? (
        <AfterFirstPaint>
          <TicketList lanes={lanes} lane={renderedLane} isStale={isStale} target={params} />
        </AfterFirstPaint>
      ) : (
        <ScrollablePending what="your orders" query={query} />
      )}
    </Screen>
  );
}
