import Hourglass from 'lucide-react-native/icons/hourglass';
import Banner from '../../components/Banner';
import { useAppSelector } from '../../hooks/useStore';
import { selectOnline } from '../../store/connection';

export default function PaymentCheckBanner() {
  const when = useAppSelector(selectOnline) ? 'as soon as we know' : "once you're back online";
  return (
    <Banner
      tone="amber"
      icon={Hourglass}
      title="Checking your payment"
      detail={`It may have gone through, so don't pay again. We'll tell you ${when}.`}
    />
  );
}
