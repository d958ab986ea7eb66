import EyeOff from 'lucide-react-native/icons/eye-off';
import Utensils from 'lucide-react-native/icons/utensils';
import Notice from '../../components/Notice';

export default function NoDishes({ allHidden }: { allHidden: boolean }) {
  return allHidden ? (
    <Notice
      icon={EyeOff}
      tone="amber"
      title="Every dish is hidden"
      hint="They all contain, or may contain, something on your list."
    />
  ) : (
    <Notice
      icon={Utensils}
      title="No menu yet"
      hint="Tap the heart to keep this vendor, and look again later."
    />
  );
}
