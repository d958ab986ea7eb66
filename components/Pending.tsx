import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Notice from './Notice';
import Spinner from './Spinner';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  /** Completes "We couldn't load …". */
  what: string;
  query: { error?: { message?: string }; isFetching: boolean; refetch(): unknown };
}

/** Stands where data has not arrived: a spinner, or why it failed with a way to try again. */
export default function Pending({ what, query }: Props) {
  const failure = query.error && !query.isFetching ? `We couldn't load ${what}` : undefined;
  useAnnouncement(failure);
  if (!failure) return <Spinner />;
  return (
    <Notice
      icon={CloudAlert}
      tone="chilli"
      title={failure}
      hint={query.error?.message}
      action={{ label: 'Try again', onPress: query.refetch }}
    />
  );
}
