import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { LIMITS } from '@trundle/shared/limits';
import { lineKey } from '@trundle/shared/orderLines';
import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import { useAppDispatch } from '../../hooks/useStore';
import { lineEdited } from '../../store/basket';
import { getQuantityLimit, withoutLine } from '../../store/basketLines';
import type { Basket, Removal } from '../../store/basketRules';
import ItemSheet from '../item/ItemSheet';
import BasketLine from './BasketLine';
import RemovedLine from './RemovedLine';

interface Props {
  basket: Basket;
  /** The current menu. Options are not editable until it has loaded. */
  items?: MenuItem[];
  removal?: Removal;
  onRemove(line: OrderLine): void;
  onUndoRemoval(): void;
}

export default function BasketLines({ basket, items, removal, onRemove, onUndoRemoval }: Props) {
  const { vendor, session, lines } = basket;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [editing, setEditing] = useState<{ item: MenuItem; line: OrderLine }>();

  function updateLine(line: OrderLine) {
    if (editing) dispatch(lineEdited({ key: lineKey(editing.line), line }));
    setEditing(undefined);
  }

  function renderLine(line: OrderLine) {
    const key = lineKey(line);
    const item = items?.find(({ id }) => id === line.itemId);
    const limit = item && getQuantityLimit(withoutLine(lines, key), item, line.optionIds);
    return (
      <BasketLine
        key={key}
        line={line}
        maxQuantity={limit?.maxQuantity ?? LIMITS.quantity}
        onEdit={item?.groups.length ? () => setEditing({ item, line }) : undefined}
        onRemove={() => onRemove(line)}
      />
    );
  }

  const rows = lines.map(renderLine);
  if (removal) {
    const removedRow = <RemovedLine key="removed" line={removal.line} onUndo={onUndoRemoval} />;
    rows.splice(removal.index, 0, removedRow);
  }

  return (
    <>
      <RowGroup>
        {rows}
        <Button
          look="quiet"
          icon={Plus}
          label="Add more"
          onPress={() =>
            navigation.navigate('Vendor', { vendorId: vendor.id, sessionId: session.id })
          }
        />
      </RowGroup>
      {editing && items && (
        <ItemSheet
          item={editing.item}
          editedLine={editing.line}
          vendor={vendor}
          onSubmit={updateLine}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
