import type { OwnSession } from '@trundle/shared/api/trader';
import {
  useAddSessionsMutation,
  useEditSessionMutation,
  useOwnSessionsInfiniteQuery,
} from '../../store/vendor-mode/scheduleApi';
import { mergeEdits } from '../../utils/vendor-mode/mergeEdits';
import { toSessionDraft, type SessionDraft } from '../../utils/vendor-mode/sessionDraft';
import { useLiveOrdersConfirmation } from './useLiveOrdersConfirmation';

/**
 * Saves the fields that differ from `baseSession`, or creates sessions when it is undefined.
 * Resolves to false if the trader declines the confirmation.
 */
export function useSaveSession(baseSession: OwnSession | undefined) {
  const { refetch } = useOwnSessionsInfiniteQuery('upcoming');
  const [addSessions] = useAddSessionsMutation();
  const [editSession] = useEditSessionMutation();
  const runWithConfirmation = useLiveOrdersConfirmation('Change it and tell them');

  async function createSessions({ repeats, weeks, ...session }: SessionDraft) {
    await addSessions({ body: { ...session, weeks: repeats ? weeks : 1 } }).unwrap();
    return true;
  }

  async function updateSession(session: OwnSession, draft: SessionDraft) {
    const { id } = session;
    const { pages } = await refetch().unwrap();
    const latest = pages.flatMap(page => page.sessions).find(each => each.id === id) ?? session;
    const { repeats, weeks, pitchId, ...hours } = mergeEdits(
      toSessionDraft(session),
      draft,
      toSessionDraft(latest),
    );
    return runWithConfirmation(confirmed =>
      editSession({ id, body: { ...hours, pitchId: pitchId || undefined, confirmed } }).unwrap(),
    );
  }

  return (draft: SessionDraft) =>
    baseSession ? updateSession(baseSession, draft) : createSessions(draft);
}
