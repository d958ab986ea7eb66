import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import { LIMITS } from '@trundle/shared/limits';
import { lineKey } from '@trundle/shared/orderLines';
import Button from '../../components/Button';
import RowGroup from '../../components/RowGroup';
import { useToast } from '../../components/Toast';
import { useAppDispatch } from '../../hooks/useStore';
import { lineEdited, lineRemoved, removalUndone } from '../../store/basket';
import { roomFor, withoutLine } from '../../store/basketLines';
import type { Basket } from '../../store/basketRules';
import ItemSheet from '../item/ItemSheet';
import BasketLine from './BasketLine';

/** `items` is today's menu, without which a line's options cannot be changed. */
export default function BasketLines({
  basket: { vendor, session, lines },
  items,
}: {
  basket: Basket;
  items?: MenuItem[];
}) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [editing, setEditing] = useState<{ item: MenuItem; edited: OrderLine }>();

  function remove(line: OrderLine, index: number) {
    dispatch(lineRemoved(lineKey(line)));
    toast({
      message: `${line.itemName} removed`,
      action: {
        label: 'Undo',
        onPress: () => dispatch(removalUndone({ vendorId: vendor.id, line, index })),
      },
    });
  }

  function update(line: OrderLine) {
    if (editing) dispatch(lineEdited({ key: lineKey(editing.edited), line }));
    setEditing(undefined);
  }

  return (
    <>
      <RowGroup>
        {lines.map((line, index) => {
          const key = lineKey(line);
          const item = items?.find(each => each.id === line.itemId);
          return (
            <BasketLine
              key={key}
              line={line}
              most={
                item ? roomFor(withoutLine(lines, key), item, line.optionIds).most : LIMITS.quantity
              }
              onEdit={item?.groups.length ? () => setEditing({ item, edited: line }) : undefined}
              onRemove={() => remove(line, index)}
            />
          );
        })}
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
          {...editing}
          vendor={vendor}
          onChosen={update}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
