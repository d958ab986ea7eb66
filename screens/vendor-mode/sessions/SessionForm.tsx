import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { OwnSession, SavedPitch } from '@trundle/shared/api/trader';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { useToast } from '../../../components/Toast';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useNow } from '../../../hooks/useNow';
import { useSubmit } from '../../../hooks/useSubmit';
import { useSyncedForm } from '../../../hooks/vendor-mode/useSyncedForm';
import { useSaveSession } from '../../../hooks/vendor-mode/useSaveSession';
import { toSessionDraft, createSessionDraft } from '../../../utils/vendor-mode/sessionDraft';
import { formatSessionTotals } from '../../../utils/vendor-mode/sessionTotals';
import FormSwitch from '../FormSwitch';
import SaveButton from '../SaveButton';
import CancelSession from './CancelSession';
import HoursFields from './HoursFields';
import PitchField from './PitchField';
import WeeksField from './WeeksField';

export default function SessionForm({
  session,
  pitches,
}: {
  session?: OwnSession;
  pitches: SavedPitch[];
}) {
  const { navigate } = useNavigation();
  const toast = useToast();
  const onlyPitch = pitches.length === 1 ? pitches[0] : undefined;
  const form = useSyncedForm(
    createSessionDraft(useNow(), onlyPitch?.id ?? null),
    session && toSessionDraft(session),
  );
  const { control, formState } = form;
  const leaveScreen = useLeaveGuard(formState.isDirty);
  const saveSession = useSaveSession(session);
  const submission = useSubmit(form, async draft => {
    if (!(await saveSession(draft))) return;
    toast({ message: draft.repeats ? `${draft.weeks} weekly sessions saved` : 'Session saved' });
    leaveScreen();
  });

  // These fields cannot take focus and scroll into view, so the footer repeats the first error.
  const failure = Object.values(formState.errors)[0] ?? submission.failure;
  return (
    <Screen
      title={session ? 'Edit session' : 'New session'}
      footer={
        <SaveButton
          {...submission}
          failure={failure}
          label={session?.seriesId ? 'Save this week only' : 'Save'}
        />
      }
    >
      {session && (
        <RowGroup>
          <Row
            icon={ReceiptText}
            title="Orders so far"
            detail={formatSessionTotals(session)}
            onPress={() => navigate('SessionOrders', { session })}
          />
        </RowGroup>
      )}
      <PitchField control={control} pitches={pitches} session={session} />
      <HoursFields control={control} />
      <RowGroup>
        <FormSwitch
          control={control}
          name="acceptingOrders"
          title="Accepting orders"
          detail="Turn this off to be listed for walk-ups only."
        />
        {!session && (
          <FormSwitch
            control={control}
            name="repeats"
            title="Repeat every week"
            detail="You can skip or move any one later."
          />
        )}
        {form.watch('repeats') && <WeeksField control={control} />}
      </RowGroup>
      {session && <CancelSession session={session} onCancelled={leaveScreen} />}
    </Screen>
  );
}
