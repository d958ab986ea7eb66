import Trash from 'lucide-react-native/icons/trash';
import type { MenuItem } from '@trundle/shared/api/menu';
import { useConfirm } from '../../../components/Confirm';
import IconButton from '../../../components/IconButton';
import { useTryMutation } from '../../../hooks/vendor-mode/useTryMutation';
import { useRemoveItemMutation } from '../../../store/vendor-mode/ownMenuApi';

export default function RemoveDishButton({
  item,
  onRemoved,
}: {
  item: MenuItem;
  onRemoved(): void;
}) {
  const confirm = useConfirm();
  const tryMutation = useTryMutation();
  const [removeItem, { isLoading }] = useRemoveItemMutation();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: `Remove ${item.name}?`,
      message:
        "Orders already placed still stand. If you've only run out, mark it sold out under Rush controls instead.",
      confirmLabel: 'Remove',
      danger: true,
    });
    if (!isConfirmed) return;
    if (await tryMutation(removeItem({ id: item.id }), "We couldn't remove the dish")) onRemoved();
  }

  return (
    <IconButton
      icon={Trash}
      tone="chilli"
      label="Remove dish"
      disabled={isLoading}
      onPress={confirmRemoval}
    />
  );
}
