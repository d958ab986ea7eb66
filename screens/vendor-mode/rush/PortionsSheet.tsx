import type { MenuItem } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import { useSetStockMutation } from '../../../store/vendor-mode/ownMenuApi';
import CountSheet from './CountSheet';

export default function PortionsSheet({ item, onClose }: { item: MenuItem; onClose(): void }) {
  const [setStock] = useSetStockMutation();
  function savePortions(portionsLeft: number | null) {
    // A positive count also puts a sold-out dish back on sale.
    const body = portionsLeft ? { portionsLeft, soldOut: false } : { portionsLeft };
    return setStock({ resource: 'items', id: item.id, body }).unwrap();
  }
  return (
    <CountSheet
      title={item.name}
      label="Portions left"
      hint="Each order counts down, and the dish sells out at none."
      clearLabel="Stop counting"
      rule={FIELDS.portionsLeft}
      value={item.portionsLeft}
      onSave={savePortions}
      onClose={onClose}
    />
  );
}
