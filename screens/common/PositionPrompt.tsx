import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { Point } from '@trundle/shared/distance';
import Banner from '../../components/Banner';
import { usePosition } from '../../hooks/usePosition';

interface Props {
  position: Point | undefined;
  onPosition(position: Point): void;
}

/** Offered for a well-formed postcode that the table lacks: a new one, or one in Northern Ireland. */
export default function PositionPrompt({ position, onPosition }: Props) {
  const { requestPosition, locating, denied, errorMessage } = usePosition(onPosition);
  if (position) return <Banner tone="bottle" title="Using your location for this address" />;

  const locateAction = {
    label: 'Use my location',
    icon: LocateFixed,
    busy: locating,
    onPress: requestPosition,
  };
  return (
    <Banner
      tone="amber"
      title="We don't know that postcode"
      detail={errorMessage ?? "Check it or, if you're there now, use your location."}
      action={denied ? undefined : locateAction}
    />
  );
}
