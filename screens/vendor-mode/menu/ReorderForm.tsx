import { useCallback } from 'react';
import { useForm } from 'react-hook-form';
import type { Menu } from '@trundle/shared/api/menu';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSubmit } from '../../../hooks/useSubmit';
import {
  useArrangeItemsMutation,
  useArrangeSectionsMutation,
} from '../../../store/vendor-mode/ownMenuApi';
import AfterFirstPaint from '../AfterFirstPaint';
import SaveButton from '../SaveButton';
import ReorderRow, { type Move } from './ReorderRow';

interface NamedRow {
  id: string;
  name: string;
}

function listRows({ sections }: Menu, sectionId?: string): NamedRow[] {
  if (!sectionId) return sections.map(({ id, title }) => ({ id, name: title }));
  return sections.find(section => section.id === sectionId)?.items ?? [];
}

function applyMove(rows: NamedRow[], { id, direction }: Move) {
  const index = rows.findIndex(row => row.id === id);
  const movedRow = rows[index];
  if (!movedRow) return rows;
  const targetIndex = { top: 0, up: Math.max(index - 1, 0), down: index + 1 }[direction];
  const otherRows = rows.filter(row => row !== movedRow);
  return [...otherRows.slice(0, targetIndex), movedRow, ...otherRows.slice(targetIndex)];
}

/** Reorders the dishes in `sectionId`, or the sections of `menu` when `sectionId` is undefined. */
export default function ReorderForm({ menu, sectionId }: { menu: Menu; sectionId?: string }) {
  const [arrangeItems] = useArrangeItemsMutation();
  const [arrangeSections] = useArrangeSectionsMutation();
  const form = useForm<{ moves: Move[] }>({ defaultValues: { moves: [] } });
  const moves = form.watch('moves');
  const leaveScreen = useLeaveGuard(moves.length > 0);
  // Moves are replayed on the current rows, which another device may change meanwhile.
  const rows = moves.reduce(applyMove, listRows(menu, sectionId));

  const submission = useSubmit(form, async () => {
    const body = { ids: rows.map(row => row.id) };
    if (sectionId) await arrangeItems({ id: sectionId, body }).unwrap();
    else await arrangeSections({ body }).unwrap();
    leaveScreen();
  });

  const addMove = useCallback(
    (move: Move) => form.setValue('moves', [...form.getValues('moves'), move]),
    [form],
  );

  return (
    <Screen
      title={sectionId ? 'Reorder dishes' : 'Reorder sections'}
      scroll={false}
      footer={<SaveButton {...submission} />}
    >
      <AfterFirstPaint>
        <List
          data={rows}
          keyExtractor={row => row.id}
          renderItem={({ item, index }) => (
            <ReorderRow
              id={item.id}
              name={item.name}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
              onMove={addMove}
            />
          )}
        />
      </AfterFirstPaint>
    </Screen>
  );
}
