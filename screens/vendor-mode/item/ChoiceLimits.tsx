import { get, useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { LIMITS } from '@trundle/shared/limits';
import { describeChoiceLimits, groupLimitsProblem } from '@trundle/shared/menuRules';
import FieldError from '../../../components/forms/FieldError';
import Text from '../../../components/Text';
import type { GroupDraft, ItemDraft } from '../../../utils/vendor-mode/itemDraft';
import StepperRow from '../StepperRow';

interface Props {
  control: Control<ItemDraft>;
  path: `groups.${number}`;
  optionCount: number;
}

/** The message names `group`, because the form's footer shows it. */
function validateLimits(group: GroupDraft) {
  const errorMessage = groupLimitsProblem(group, group.options.length);
  return errorMessage ? `${group.name || 'New group'}: ${errorMessage}` : undefined;
}

export default function ChoiceLimits({ control, path, optionCount }: Props) {
  const minField = useController({
    control,
    name: `${path}.minChoices`,
    rules: { deps: `${path}.maxChoices` },
  }).field;
  const maxField = useController({
    control,
    name: `${path}.maxChoices`,
    rules: { validate: (_, values) => validateLimits(get(values, path)) },
  }).field;
  const limits = { minChoices: minField.value, maxChoices: maxField.value };
  const errorMessage = groupLimitsProblem(limits, optionCount);

  return (
    <View className="gap-2 border-t border-rule pt-3">
      <StepperRow
        label="Fewest choices"
        min={0}
        max={LIMITS.optionsPerGroup}
        value={minField.value}
        onChange={minField.onChange}
      />
      <StepperRow
        label="Most choices"
        min={1}
        max={LIMITS.optionsPerGroup}
        value={maxField.value}
        onChange={maxField.onChange}
      />
      {errorMessage ? (
        <FieldError message={errorMessage} />
      ) : (
        <Text variant="small">Customers see “{describeChoiceLimits(limits)}”.</Text>
      )}
    </View>
  );
}
