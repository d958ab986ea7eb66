import { useState } from 'react';
import type { ScreenProps } from '../../../navigation/types';
import { useOwnMenuQuery } from '../../../store/vendor-mode/ownMenuApi';
import PendingScreen from '../PendingScreen';
import ItemForm from './ItemForm';

export default function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>) {
  const query = useOwnMenuQuery(undefined, { refetchOnMountOrArgChange: true });
  const [params, setParams] = useState(route.params);
  const [formKey, setFormKey] = useState(0);

  function startNewItem(sectionId: string) {
    setParams({ sectionId });
    setFormKey(formKey + 1);
  }

  if (!query.data) return <PendingScreen title="Dish" what="your menu" query={query} />;
  return <ItemForm key={formKey} menu={query.data} {...params} onAddAnother={startNewItem} />;
}
