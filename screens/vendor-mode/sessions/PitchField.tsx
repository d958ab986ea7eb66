import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import type { OwnSession, SavedPitch } from '@trundle/shared/api/trader';
import ChoiceRow from '../../../components/ChoiceRow';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import type { SessionDraft } from '../../../utils/vendor-mode/sessionDraft';
import { getPitchRowProps } from './getPitchRowProps';
import PitchSheet from './PitchSheet';

interface Props {
  control: Control<SessionDraft>;
  pitches: SavedPitch[];
  session?: OwnSession;
}

export default function PitchField({ control, pitches, session }: Props) {
  const { field } = useController({
    control,
    name: 'pitchId',
    rules: { required: !session && 'Choose a pitch, or add one' },
  });
  const [isSheetOpen, setSheetOpen] = useState(false);
  const choices = session?.pitchId === null ? [{ ...session, id: '' }, ...pitches] : pitches;

  return (
    <Section title="Where">
      <RowGroup>
        {choices.map(pitch => (
          <ChoiceRow
            key={pitch.id}
            role="radio"
            {...getPitchRowProps(pitch)}
            checked={pitch.id === field.value}
            onPress={() => field.onChange(pitch.id)}
          />
        ))}
        <Row icon={Plus} title="Add a pitch" onPress={() => setSheetOpen(true)} />
      </RowGroup>
      {isSheetOpen && (
        <PitchSheet
          onSaved={pitch => field.onChange(pitch.id)}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </Section>
  );
}
