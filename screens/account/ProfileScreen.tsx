import Pending from '../../components/Pending';
import Screen from '../../components/Screen';
import { useProfileQuery } from '../../store/accountApi';
import ProfileForm from './ProfileForm';

export default function ProfileScreen() {
  const query = useProfileQuery();
  if (query.data) return <ProfileForm profile={query.data} />;
  return (
    <Screen title="Profile">
      <Pending what="your profile" query={query} />
    </Screen>
  );
}
