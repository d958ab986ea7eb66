import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import Fact from '../Fact';
import { useAnnouncement } from '../useAnnouncement';

export default function FieldError({ message }: { message?: string }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert">
      <Fact icon={CircleAlert} tone="chilli">
        {message}
      </Fact>
    </View>
  );
}
