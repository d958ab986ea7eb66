import LogOut from 'lucide-react-native/icons/log-out';
import Button from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import { useSignOutMutation } from '../../store/accountApi';

export default function SignOutButton() {
  const confirm = useConfirm();
  const [signOut, { isLoading }] = useSignOutMutation();

  async function ask() {
    const message =
      'Your orders and favourites stay in your account. Your basket, details and allergen list are removed from this phone.';
    if (await confirm({ title: 'Sign out?', message, confirmLabel: 'Yes, sign out' }))
      await signOut();
  }

  return <Button label="Sign out" icon={LogOut} look="secondary" busy={isLoading} onPress={ask} />;
}
