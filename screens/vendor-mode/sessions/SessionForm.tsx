import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { OwnSession, SavedPitch } from '@trundle/shared/api/trader';
import { formatDate, shiftDay } from '@trundle/shared/londonTime';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { useToast } from '../../../components/Toast';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useNow } from '../../../hooks/useNow';
import { useRepeatableSubmit } from '../../../hooks/vendor-mode/useRepeatableSubmit';
import { useSyncedForm } from '../../../hooks/vendor-mode/useSyncedForm';
import { useSaveSession } from '../../../hooks/vendor-mode/useSaveSession';
import {
  createSessionDraft,
  toSessionDraft,
  type SessionDraft,
} from '../../../utils/vendor-mode/sessionDraft';
import { formatSessionTotals } from '../../../utils/vendor-mode/sessionTotals';
import AddAnotherButton from '../AddAnotherButton';
import FormSwitch from '../FormSwitch';
import SaveButton from '../SaveButton';
import CancelSession from './CancelSession';
import HoursFields from './HoursFields';
import PitchField from './PitchField';
import WeeksField from './WeeksField';

interface Props {
  session?: OwnSession;
  pitches: SavedPitch[];
  /** Replaces the defaults of a new session. */
  template?: SessionDraft;
  onAddAnother(template: SessionDraft): void;
}

export default function SessionForm({ session, pitches, template, onAddAnother }: Props) {
  const { navigate } = useNavigation();
  const toast = useToast();
  const onlyPitch = pitches.length === 1 ? pitches[0] : undefined;
  const now = useNow();
  const form = useSyncedForm(
    template ?? createSessionDraft(now, onlyPitch?.id ?? null),
    session && toSessionDraft(session),
  );
  const { control, formState } = form;
  const leaveScreen = useLeaveGuard(formState.isDirty);
  const saveSession = useSaveSession(session);
  const submission = useRepeatableSubmit(form, async (draft, addAnother) => {
    if (!(await saveSession(draft))) return;
    const date = formatDate(draft.day);
    toast({ message: draft.repeats ? `Saved ${draft.weeks} weeks from ${date}` : `Saved ${date}` });
    if (addAnother) onAddAnother({ ...draft, day: shiftDay(draft.day, 1) });
    else leaveScreen();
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
        >
          {!session && <AddAnotherButton submission={submission} />}
        </SaveButton>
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
