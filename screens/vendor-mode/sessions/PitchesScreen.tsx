import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { SavedPitch } from '@trundle/shared/api/trader';
import Button from '../../../components/Button';
import { useConfirm } from '../../../components/Confirm';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/Screen';
import { useTryMutation } from '../../../hooks/vendor-mode/useTryMutation';
import { usePitchesQuery, useRemovePitchMutation } from '../../../store/vendor-mode/scheduleApi';
import StaleBanner from '../../common/StaleBanner';
import PendingScreen from '../PendingScreen';
import { getPitchRowProps } from './getPitchRowProps';
import PitchSheet from './PitchSheet';

export default function PitchesScreen() {
  const query = usePitchesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [removePitch] = useRemovePitchMutation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const confirm = useConfirm();
  const tryMutation = useTryMutation();

  async function confirmRemoval({ id, placeLabel }: SavedPitch) {
    const isConfirmed = await confirm({
      title: `Remove ${placeLabel}?`,
      message: 'Sessions already planned there go ahead.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (isConfirmed) await tryMutation(removePitch({ id }), "We couldn't remove the pitch");
  }

  if (!query.data) return <PendingScreen title="Pitches" what="your pitches" query={query} />;
  const { pitches } = query.data;
  return (
    <Screen
      title="Pitches"
      footer={<Button label="Add a pitch" icon={Plus} onPress={() => setSheetOpen(true)} />}
    >
      <StaleBanner error={query.error} hasCachedData />
      {pitches.length === 0 ? (
        <Notice
          icon={MapPin}
          title="No pitches saved"
          hint="Save each place where you trade, then pick it for a session."
        />
      ) : (
        <RowGroup>
          {pitches.map(pitch => (
            <Row
              key={pitch.id}
              {...getPitchRowProps(pitch)}
              trailing={
                <IconButton
                  bare
                  tone="muted"
                  icon={Trash}
                  label={`Remove ${pitch.placeLabel}`}
                  onPress={() => confirmRemoval(pitch)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {isSheetOpen && <PitchSheet onClose={() => setSheetOpen(false)} />}
    </Screen>
  );
}
