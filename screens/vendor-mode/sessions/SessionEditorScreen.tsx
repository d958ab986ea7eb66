import { useState } from 'react';
import { useOwnSessions } from '../../../hooks/vendor-mode/useOwnSessions';
import type { ScreenProps } from '../../../navigation/types';
import { usePitchesQuery } from '../../../store/vendor-mode/scheduleApi';
import type { SessionDraft } from '../../../utils/vendor-mode/sessionDraft';
import PendingScreen from '../PendingScreen';
import SessionForm from './SessionForm';

export default function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>) {
  const session = route.params?.session;
  const query = usePitchesQuery(undefined, { refetchOnMountOrArgChange: true });
  const latest = useOwnSessions('upcoming').sessions?.find(each => each.id === session?.id);
  const [template, setTemplate] = useState<SessionDraft>();
  const [formKey, setFormKey] = useState(0);

  function startNewSession(values: SessionDraft) {
    setTemplate(values);
    setFormKey(formKey + 1);
  }

  if (!query.data) return <PendingScreen title="Session" what="your pitches" query={query} />;
  return (
    <SessionForm
      key={formKey}
      session={latest ?? session}
      pitches={query.data.pitches}
      template={template}
      onAddAnother={startNewSession}
    />
  );
}
