import type { ScreenProps } from '../../../navigation/types';
import { useOwnMenuQuery } from '../../../store/vendor-mode/ownMenuApi';
import PendingScreen from '../PendingScreen';
import ReorderForm from './ReorderForm';

export default function ReorderScreen({ route }: ScreenProps<'Reorder'>) {
  const query = useOwnMenuQuery();
  if (!query.data) return <PendingScreen title="Reorder" what="your menu" query={query} />;
  return <ReorderForm menu={query.data} sectionId={route.params?.sectionId} />;
}
