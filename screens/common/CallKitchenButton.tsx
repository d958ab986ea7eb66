import Phone from 'lucide-react-native/icons/phone';
import Button from '../../components/Button';
import { useCall } from '../../hooks/useCall';

export default function CallKitchenButton({ phone }: { phone: string }) {
  const callNumber = useCall();
  return (
    <Button
      look="quiet"
      size="small"
      icon={Phone}
      label="Call about an allergy"
      onPress={() => callNumber(phone)}
      className="-m-2 self-start"
    />
  );
}
