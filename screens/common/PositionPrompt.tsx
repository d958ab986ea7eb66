import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { Point } from '@trundle/shared/distance';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { usePosition } from '../../hooks/usePosition';

interface Props {
  position: Point | undefined;
  onPosition(position: Point): void;
}

/** Offered for a well-formed postcode that the table lacks: a new one, or one in Northern Ireland. */
export default function PositionPrompt({ position, onPosition }: Props) {
  const { requestPosition, locating, denied, errorMessage } = usePosition(onPosition);
  if (position) return <Banner tone="bottle" title="Using your location for this address" />;
  return (
    <Banner
      tone="amber"
      title="We don't know that postcode"
      detail={errorMessage ?? "Check it or, if you're there now, use your location."}
    >
      {!denied && (
        <Button
          label="Use my location"
          icon={LocateFixed}
          look="secondary"
          size="small"
          busy={locating}
          onPress={requestPosition}
          className="mt-1 self-start"
        />
      )}
    </Banner>
  );
}
