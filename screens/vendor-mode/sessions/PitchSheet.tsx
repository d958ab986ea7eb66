import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { SavedPitch } from '@trundle/shared/api/trader';
import type { Point } from '@trundle/shared/distance';
import { FIELDS } from '@trundle/shared/fields';
import { optional } from '@trundle/shared/fields/rule';
import FieldError from '../../../components/forms/FieldError';
import FormField from '../../../components/forms/FormField';
import { getNextKeyProps } from '../../../components/forms/getNextKeyProps';
import { KEYBOARDS } from '../../../components/forms/keyboards';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import SwitchRow from '../../../components/SwitchRow';
import { usePosition } from '../../../hooks/usePosition';
import { useSubmit } from '../../../hooks/useSubmit';
import { useAddPitchMutation } from '../../../store/vendor-mode/scheduleApi';
import { clean } from '../../../utils/clean';
import SaveButton from '../SaveButton';

const OPTIONAL_POSTCODE = optional(FIELDS.postcode);

export default function PitchSheet({
  onSaved,
  onClose,
}: {
  onSaved?(pitch: SavedPitch): void;
  onClose(): void;
}) {
  const [addPitch] = useAddPitchMutation();
  const form = useForm({ defaultValues: { placeLabel: '', postcode: '' } });
  const [position, setPosition] = useState<Point>();
  const { requestPosition, locating, errorMessage } = usePosition(point => {
    setPosition(point);
    form.clearErrors('postcode');
  });
  const submission = useSubmit(form, async ({ placeLabel, postcode }) => {
    const body = {
      placeLabel: clean(FIELDS.name, placeLabel),
      postcode: clean(OPTIONAL_POSTCODE, postcode) ?? undefined,
      position,
    };
    const pitch = await addPitch({ body }).unwrap();
    onSaved?.(pitch);
    onClose();
  });

  return (
    <Sheet
      title="New pitch"
      onClose={onClose}
      footer={<SaveButton {...submission} busy={submission.busy || locating} label="Save pitch" />}
    >
      <FormField
        control={form.control}
        name="placeLabel"
        label="Pitch name"
        placeholder="Market Square, by the clock"
        rule={FIELDS.name}
        {...getNextKeyProps(() => form.setFocus('postcode'))}
      />
      <FormField
        control={form.control}
        name="postcode"
        label="Postcode"
        rule={OPTIONAL_POSTCODE}
        {...KEYBOARDS.postcode}
        onSubmitEditing={submission.submit}
      />
      <RowGroup>
        <SwitchRow
          icon={LocateFixed}
          title="Use my location"
          detail={locating ? 'Finding you…' : "More exact, if you're there now."}
          value={!!position}
          disabled={locating}
          onChange={isEnabled => (isEnabled ? requestPosition() : setPosition(undefined))}
        />
      </RowGroup>
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
