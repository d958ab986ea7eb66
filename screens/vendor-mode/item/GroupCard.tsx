import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import FormField from '../../../components/forms/FormField';
import { EMPTY_OPTION, type ItemDraft } from '../../../utils/vendor-mode/itemDraft';
import ChoiceLimits from './ChoiceLimits';
import FoodFields from './FoodFields';
import RowToolbar, { type RowActions } from './RowToolbar';

interface Props {
  control: Control<ItemDraft>;
  index: number;
  groups: RowActions;
}

export default function GroupCard({ control, index, groups }: Props) {
  const path = `groups.${index}` as const;
  const options = useFieldArray({ control, name: `${path}.options` });
  const optionCount = options.fields.length;
  const title = `Group ${index + 1}`;

  return (
    <Card role="group" aria-label={title}>
      <RowToolbar title={title} variant="heading" index={index} rows={groups} />
      <FormField
        control={control}
        name={`${path}.name`}
        label="Group name"
        placeholder="Size, Sauce, Extras"
        rule={FIELDS.name}
      />
      {options.fields.map(({ id }, optionIndex) => (
        <View
          key={id}
          role="group"
          aria-label={`Option ${optionIndex + 1}`}
          className="mt-1 gap-3 border-t border-rule pt-3"
        >
          <RowToolbar
            title={`Option ${optionIndex + 1}`}
            variant="strong"
            index={optionIndex}
            rows={options}
          />
          <FoodFields path={`${path}.options.${optionIndex}.`} />
        </View>
      ))}
      <Button
        label="Add an option"
        icon={Plus}
        look="quiet"
        size="small"
        disabled={optionCount >= LIMITS.optionsPerGroup}
        onPress={() =>
          options.append(EMPTY_OPTION, { focusName: `${path}.options.${optionCount}.name` })
        }
      />
      <ChoiceLimits control={control} path={path} optionCount={optionCount} />
    </Card>
  );
}
