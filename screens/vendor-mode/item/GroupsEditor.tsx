import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type { MenuItem } from '@trundle/shared/api/menu';
import { LIMITS } from '@trundle/shared/limits';
import Button from '../../../components/Button';
import Section from '../../../components/Section';
import { EMPTY_GROUP, type GroupDraft, type ItemDraft } from '../../../utils/vendor-mode/itemDraft';
import CopyGroupSheet from './CopyGroupSheet';
import GroupCard from './GroupCard';

export default function GroupsEditor({
  control,
  otherItems,
}: {
  control: Control<ItemDraft>;
  otherItems: MenuItem[];
}) {
  const groups = useFieldArray({ control, name: 'groups' });
  const [isCopySheetOpen, setCopySheetOpen] = useState(false);
  const addButtonProps = {
    look: 'secondary',
    size: 'small',
    className: 'grow',
    disabled: groups.fields.length >= LIMITS.groupsPerItem,
  } as const;

  function appendCopiedGroup(group: GroupDraft) {
    groups.append(group, { shouldFocus: false });
    setCopySheetOpen(false);
  }

  return (
    <Section title="Choices and extras" hint="Sizes, sauces or toppings, in groups.">
      {groups.fields.map(({ id }, index) => (
        <GroupCard key={id} control={control} index={index} groups={groups} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...addButtonProps}
          label="Add a group"
          icon={Plus}
          onPress={() =>
            groups.append(EMPTY_GROUP, { focusName: `groups.${groups.fields.length}.name` })
          }
        />
        {otherItems.some(item => item.groups.length > 0) && (
          <Button
            {...addButtonProps}
            label="Copy a group"
            icon={Copy}
            onPress={() => setCopySheetOpen(true)}
          />
        )}
      </View>
      {isCopySheetOpen && (
        <CopyGroupSheet
          items={otherItems}
          onPick={appendCopiedGroup}
          onClose={() => setCopySheetOpen(false)}
        />
      )}
    </Section>
  );
}
