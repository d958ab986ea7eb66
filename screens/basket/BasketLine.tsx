import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import type { OrderLine } from '@trundle/shared/api/orders';
import { lineKey } from '@trundle/shared/orderLines';
import ClashNote from '../../components/allergens/ClashNote';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import LineSummary from '../../components/orders/LineSummary';
import Stepper from '../../components/Stepper';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { lineEdited } from '../../store/basket';
import { selectMyAllergens } from '../../store/myAllergens';
import { formatLineName } from '../../utils/formatLineName';

interface Props {
  line: OrderLine;
  maxQuantity: number;
  /** Omitted when the item has no options. */
  onEdit?(): void;
  onRemove(): void;
}

export default function BasketLine({ line, maxQuantity, onEdit, onRemove }: Props) {
  const dispatch = useAppDispatch();
  const avoided = useAppSelector(selectMyAllergens);
  const name = formatLineName(line);
  return (
    <View role="group" aria-label={name}>
      <LineSummary line={line} avoided={avoided}>
        <ClashNote info={line.allergens} avoided={avoided} />
        <View className="-mr-2 mt-1 flex-row flex-wrap items-center gap-1">
          <Stepper
            label={name}
            value={line.qty}
            min={1}
            max={maxQuantity}
            onChange={qty => dispatch(lineEdited({ key: lineKey(line), line: { ...line, qty } }))}
          />
          <View className="flex-1" />
          {onEdit && (
            <Button
              look="quiet"
              size="small"
              icon={Pencil}
              label="Edit"
              spokenLabel={`Edit ${name}`}
              onPress={onEdit}
            />
          )}
          <IconButton bare icon={Trash} tone="muted" label={`Remove ${name}`} onPress={onRemove} />
        </View>
      </LineSummary>
    </View>
  );
}
