import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import RowGroup from '../../../components/RowGroup';
import Sheet from '../../../components/Sheet';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  useArrangeItemsMutation,
  useArrangeSectionsMutation,
} from '../../../store/vendor-mode/ownMenuApi';
import SaveButton from '../SaveButton';
import ReorderRow, { type Move } from './ReorderRow';
import type { SectionSheetProps } from './SectionSheet';

function applyMove(ids: string[], { id, direction }: Move) {
  const index = ids.indexOf(id);
  if (index < 0) return ids;
  const targetIndex = { top: 0, up: Math.max(index - 1, 0), down: index + 1 }[direction];
  const otherIds = ids.filter(each => each !== id);
  return [...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)];
}

/** Reorders the dishes of `section`, or the sections of `menu` when `section` is undefined. */
export default function ReorderSheet({ menu, section, onClose }: SectionSheetProps) {
  const [arrangeItems] = useArrangeItemsMutation();
  const [arrangeSections] = useArrangeSectionsMutation();
  const names = new Map(
    section
      ? section.items.map(item => [item.id, item.name])
      : menu.sections.map(each => [each.id, each.title]),
  );
  const form = useForm<{ moves: Move[] }>({ defaultValues: { moves: [] } });
  // Moves are replayed on the current rows, which another device may change while the sheet is open.
  const ids = form.watch('moves').reduce(applyMove, [...names.keys()]);

  const submission = useSubmit(form, async () => {
    if (section) await arrangeItems({ id: section.id, body: { ids } }).unwrap();
    else await arrangeSections({ body: { ids } }).unwrap();
    onClose();
  });

  const moveRow = useCallback(
    (move: Move) => form.setValue('moves', [...form.getValues('moves'), move]),
    [form],
  );

  return (
    <Sheet
      title={`Reorder ${section?.title ?? 'sections'}`}
      onClose={onClose}
      footer={<SaveButton {...submission} />}
    >
      <RowGroup>
        {ids.map((id, index) => (
          <ReorderRow
            key={id}
            id={id}
            name={names.get(id) ?? ''}
            isFirst={index === 0}
            isLast={index === ids.length - 1}
            onMove={moveRow}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
