import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useConfirm } from '../../components/Confirm';
import Pending from '../../components/Pending';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useAppSelector } from '../../hooks/useStore';
import { useDeleteDataMutation, useDeletionPreviewQuery } from '../../store/deletionApi';
import { selectSignedIn } from '../../store/session';
import DeletionEffects from './DeletionEffects';

export default function DeleteDataScreen() {
  const confirm = useConfirm();
  const toast = useToast();
  const signedIn = useAppSelector(selectSignedIn);
  const query = useDeletionPreviewQuery();
  const [deleteData, { isLoading, error }] = useDeleteDataMutation();
  const preview = query.data;
  if (!preview)
    return (
      <Screen title="Delete my data">
        <Pending what="your details" query={query} />
      </Screen>
    );

  // With `confirmed` false, the server refuses the deletion if an order was placed after the preview loaded.
  const confirmed = preview.ordersToCancel + (preview.vendor?.liveOrders ?? 0) > 0;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: 'Delete your data?',
      message: "This can't be undone.",
      confirmLabel: 'Yes, delete it',
      danger: true,
    });
    if (!isConfirmed) return;
    const result = await deleteData({ body: { confirmed } });
    if (!result.error) toast({ message: 'Your data has been deleted' });
  }

  return (
    <Screen
      title="Delete my data"
      footer={
        <Button
          label="Delete my data"
          look="danger"
          busy={isLoading}
          disabled={preview.ordersInProgress > 0}
          onPress={confirmDeletion}
        />
      }
    >
      {!!error?.message && <Banner tone="chilli" title={error.message} />}
      <DeletionEffects {...preview} />
      <RowGroup>
        <Row
          icon={Trash}
          danger
          title="What we delete"
          detail={`${signedIn ? 'Your account, profile, favourites and alerts. ' : ''}Your name, contact details, address, notes and allergies on every order. Everything that Trundle keeps on this phone.`}
        />
        <Row
          icon={Archive}
          title="What vendors keep"
          detail="The dishes, prices and times of past orders, for their accounts, with nothing that leads back to you."
        />
      </RowGroup>
    </Screen>
  );
}
