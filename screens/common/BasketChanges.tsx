import { View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChangeList from '../../components/orders/ChangeList';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changesAcknowledged, selectBasket } from '../../store/basket';
import { selectMyAllergens } from '../../store/myAllergens';

/** The changes that stand between the customer and paying. The button is under them, so they are passed on the way. */
export default function BasketChanges({
  title = 'Something has changed since you chose',
}: {
  title?: string;
}) {
  const dispatch = useAppDispatch();
  const changes = useAppSelector(state => selectBasket(state)?.changes);
  const avoided = useAppSelector(selectMyAllergens);
  if (!changes?.length) return null;
  return (
    <View role="region" aria-label="What has changed" className="gap-3">
      <Banner tone="amber" title={title} />
      <ChangeList changes={changes} avoided={avoided} />
      <Button label="Accept changes" onPress={() => dispatch(changesAcknowledged())} />
    </View>
  );
}
