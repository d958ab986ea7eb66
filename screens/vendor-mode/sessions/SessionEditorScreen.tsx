import { useOwnSessions } from '../../../hooks/vendor-mode/useOwnSessions';
import type { ScreenProps } from '../../../navigation/types';
import { usePitchesQuery } from '../../../store/vendor-mode/scheduleApi';
import PendingScreen from '../PendingScreen';
import SessionForm from './SessionForm';

export default function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>) {
  const session = route.params?.session;
  const query = usePitchesQuery(undefined, { refetchOnMountOrArgChange: true });
  const latest = useOwnSessions('upcoming').sessions?.find(each => each.id === session?.id);
  if (!query.data) return <PendingScreen title="Session" what="your pitches" query={query} />;
  return <SessionForm session={latest ?? session} pitches={query.data.pitches} />;
}
