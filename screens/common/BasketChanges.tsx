import { View } from 'react-native';
import { lineKey } from '@trundle/shared/orderLines';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChangeList from '../../components/orders/ChangeList';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { changesAcknowledged, lineRemoved, selectBasket } from '../../store/basket';
import { listNewlyClashingLines } from '../../store/basketRules';
import { selectMyAllergens } from '../../store/myAllergens';
import { formatLineName } from '../../utils/formatLineName';

interface Props {
  title?: string;
}

/** The unacknowledged changes that block payment. For a newly clashing line, removal is the primary action. */
export default function BasketChanges({ title = 'Something has changed since you chose' }: Props) {
  const dispatch = useAppDispatch();
  const basket = useAppSelector(selectBasket);
  const avoided = useAppSelector(selectMyAllergens);
  if (!basket?.changes.length) return null;

  const clashingLines = listNewlyClashingLines(basket, avoided);
  return (
    <View role="region" aria-label="What has changed" className="gap-3">
      <Banner tone="amber" title={title} />
      <ChangeList changes={basket.changes} avoided={avoided} />
      {clashingLines.map(line => (
        <Button
          key={lineKey(line)}
          label={`Remove ${formatLineName(line)} from basket`}
          onPress={() => dispatch(lineRemoved(lineKey(line)))}
        />
      ))}
      <Button
        label="Accept changes"
        look={clashingLines.length > 0 ? 'secondary' : 'primary'}
        onPress={() => dispatch(changesAcknowledged())}
      />
    </View>
  );
}
