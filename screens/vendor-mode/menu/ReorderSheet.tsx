import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  useArrangeItemsMutation,
  useArrangeSectionsMutation,
} from '../../../store/vendor-mode/ownMenuApi';
import SaveButton from '../SaveButton';
import type { SectionSheetProps } from './SectionSheet';

/** Reorders the dishes of `section`, or the sections of `menu` when `section` is undefined. */
export default function ReorderSheet({ menu, section, onClose }: SectionSheetProps) {
  const [arrangeItems] = useArrangeItemsMutation();
  const [arrangeSections] = useArrangeSectionsMutation();
  const form = useForm<{ ids: string[] }>({ defaultValues: { ids: [] } });

  const names = new Map(
    section
      ? section.items.map(item => [item.id, item.name])
      : menu.sections.map(each => [each.id, each.title]),
  );
  // Reconciled with `names`, since another device may add or remove a row while the sheet is open.
  const ids = [...new Set([...form.watch('ids'), ...names.keys()])].filter(id => names.has(id));

  const submission = useSubmit(form, async () => {
    if (section) await arrangeItems({ id: section.id, body: { ids } }).unwrap();
    else await arrangeSections({ body: { ids } }).unwrap();
    onClose();
  });

  function getMoveButtonProps(id: string, targetIndex: number, direction: string) {
    const otherIds = ids.filter(each => each !== id);
    return {
      label: `Move ${names.get(id)} ${direction}`,
      disabled: !ids[targetIndex] || ids[targetIndex] === id,
      onPress: () =>
        form.setValue('ids', [
          ...otherIds.slice(0, targetIndex),
          id,
          ...otherIds.slice(targetIndex),
        ]),
    };
  }

  return (
    <Sheet
      title={`Reorder ${section?.title ?? 'sections'}`}
      onClose={onClose}
      footer={<SaveButton {...submission} />}
    >
      <RowGroup>
        {ids.map((id, index) => (
          <Row
            key={id}
            title={names.get(id) ?? ''}
            trailing={
              <View className="-mr-3 flex-row">
                <IconButton
                  bare
                  icon={ArrowUpToLine}
                  {...getMoveButtonProps(id, 0, 'to the top')}
                />
                <IconButton bare icon={ArrowUp} {...getMoveButtonProps(id, index - 1, 'up')} />
                <IconButton bare icon={ArrowDown} {...getMoveButtonProps(id, index + 1, 'down')} />
              </View>
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
