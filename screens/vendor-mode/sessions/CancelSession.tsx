import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { OwnSession } from '@trundle/shared/api/trader';
import { formatDate } from '@trundle/shared/londonTime';
import { useConfirm } from '../../../components/Confirm';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Spinner from '../../../components/Spinner';
import { useToast } from '../../../components/Toast';
import { useLiveOrdersConfirmation } from '../../../hooks/vendor-mode/useLiveOrdersConfirmation';
import { asFailure } from '../../../services/http';
import { useCancelSessionMutation } from '../../../store/vendor-mode/scheduleApi';

export default function CancelSession({
  session,
  onCancelled,
}: {
  session: OwnSession;
  onCancelled(): void;
}) {
  const [cancelSession, { isLoading }] = useCancelSessionMutation();
  const runWithConfirmation = useLiveOrdersConfirmation('Cancel and refund');
  const confirm = useConfirm();
  const toast = useToast();
  const isWeekly = session.seriesId !== null;

  async function confirmCancellation(andLater: boolean) {
    const dates = `${formatDate(session.startsAt)}${andLater ? ' and every week after' : ''}`;

    const isConfirmed = await confirm({
      title: `Cancel ${dates}?`,
      message: `Customers won't see you at ${session.placeLabel} then.`,
      confirmLabel: 'Yes, cancel',
      cancelLabel: 'Keep it',
      danger: true,
    });
    if (!isConfirmed) return;
    try {
      const isCancelled = await runWithConfirmation(confirmed =>
        cancelSession({ id: session.id, body: { andLater, confirmed } }).unwrap(),
      );
      if (!isCancelled) return;
      toast({ message: `Cancelled ${dates}` });
      onCancelled();
    } catch (error) {
      toast({ message: `We couldn't cancel ${dates}. ${asFailure(error).message}` });
    }
  }

  if (isLoading) return <Spinner />;
  return (
    <RowGroup>
      <Row
        danger
        icon={CalendarX}
        title={isWeekly ? 'Skip this week' : 'Cancel this session'}
        onPress={() => confirmCancellation(false)}
      />
      {isWeekly && (
        <Row
          danger
          icon={CalendarOff}
          title="Cancel this and later weeks"
          onPress={() => confirmCancellation(true)}
        />
      )}
    </RowGroup>
  );
}
