import { useRef, useState } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { MenuItem } from '@trundle/shared/api/menu';
import type { OrderLine } from '@trundle/shared/api/orders';
import type { Vendor } from '@trundle/shared/api/vendors';
import { MESSAGES } from '@trundle/shared/messages';
import { formatPence, linePence } from '@trundle/shared/money';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Sheet from '../../components/Sheet';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useClashQuestion } from '../../hooks/useClashQuestion';
import { useDishChoice } from '../../hooks/useDishChoice';
import AllergenList from '../common/AllergenList';
import ItemAllergens from './ItemAllergens';
import OptionChoices from './OptionChoices';

interface Props {
  item: MenuItem;
  vendor: Vendor;
  /** The basket line being edited. Omitted when adding a line. */
  editedLine?: OrderLine;
  /** The vendor is not taking orders, so the item can be read but not added. */
  isClosed?: boolean;
  onSubmit(line: OrderLine): void | Promise<void>;
  onClose(): void;
}

/** Above this fraction of the window height, the combined list moves from the footer to the scroll view. */
const MAX_PINNED_HEIGHT_RATIO = 0.2;

export default function ItemSheet({
  item,
  vendor,
  editedLine,
  isClosed,
  onSubmit,
  onClose,
}: Props) {
  const { line, maxQuantity, hasRequiredChoices, isValid, hint, setQuantity, onToggle } =
    useDishChoice(item, editedLine);
  const confirmClashes = useClashQuestion();
  const isSubmitting = useRef(false);
  const { height: windowHeight } = useWindowDimensions();
  const [isListPinned, setIsListPinned] = useState(true);

  async function submitLine() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    if (await confirmClashes(line, editedLine)) await onSubmit(line);
    isSubmitting.current = false;
  }

  function unpinTallList({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > windowHeight * MAX_PINNED_HEIGHT_RATIO) setIsListPinned(false);
  }

  const hasOptions = item.groups.length > 0;
  const listTitle = hasRequiredChoices ? 'Allergens with your choices' : 'Allergens so far';
  const combinedList = <AllergenList live title={listTitle} info={line.allergens} />;
  const footerHint = isClosed ? MESSAGES.notTakingOrders : hint;
  useAnnouncement(footerHint);

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      footer={
        <>
          {hasOptions && isListPinned && <View onLayout={unpinTallList}>{combinedList}</View>}
          {!!footerHint && (
            <Text variant="label" tone="amber" maxFontSizeMultiplier={1.3}>
              {footerHint}
            </Text>
          )}
          <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-2">
            <Stepper
              label="quantity"
              value={line.qty}
              min={1}
              max={maxQuantity}
              onChange={setQuantity}
            />
            <Button
              label={`${editedLine ? 'Update' : 'Add'} ${formatPence(linePence(line))}`}
              disabled={isClosed || !isValid}
              onPress={submitLine}
              className="grow"
            />
          </View>
        </>
      }
    >
      {!!item.description && <Text>{item.description}</Text>}
      <ItemAllergens item={item} vendor={vendor} />
      {item.groups.map(group => (
        <OptionChoices
          key={group.id}
          group={group}
          selectedIds={line.optionIds}
          onToggle={onToggle}
        />
      ))}
      {hasOptions && (
        <Text variant="small">
          Choices only add to the list. Leaving something out doesn't take its allergen away.
        </Text>
      )}
      {!isListPinned && <Card>{combinedList}</Card>}
    </Sheet>
  );
}
