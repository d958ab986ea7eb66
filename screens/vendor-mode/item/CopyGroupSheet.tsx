import type { MenuItem } from '@trundle/shared/api/menu';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { copyGroup, toGroupDraft, type GroupDraft } from '../../../utils/vendor-mode/itemDraft';

interface Props {
  items: MenuItem[];
  onPick(group: GroupDraft): void;
  onClose(): void;
}

export default function CopyGroupSheet({ items, onPick, onClose }: Props) {
  const groupsByContent = new Map<string, { dish: string; group: GroupDraft }>();
  for (const item of items)
    for (const group of item.groups.map(toGroupDraft).map(copyGroup)) {
      const content = JSON.stringify(group);
      if (!groupsByContent.has(content)) groupsByContent.set(content, { dish: item.name, group });
    }

  return (
    <Sheet title="Copy a group" onClose={onClose}>
      <Text>
        Its prices and allergens come too. Later changes to one copy don't reach the others.
      </Text>
      <RowGroup>
        {[...groupsByContent.values()].map(({ dish, group }, index) => (
          <Row
            key={index}
            title={`${group.name}, from ${dish}`}
            detail={group.options.map(option => option.name).join(', ')}
            onPress={() => onPick(group)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
