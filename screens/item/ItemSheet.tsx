import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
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
import { useClashQuestion } from '../../hooks/useClashQuestion';
import { useDishChoice } from '../../hooks/useDishChoice';
import AllergenList from '../common/AllergenList';
import KitchenStatement from '../common/KitchenStatement';
import OptionChoices from './OptionChoices';

interface Props {
  item: MenuItem;
  vendor: Vendor;
  /** The basket line being changed, when it is not a new one. */
  edited?: OrderLine;
  /** The dish can be read, but the vendor is not taking orders. */
  shut?: boolean;
  onChosen(line: OrderLine): void | Promise<void>;
  onClose(): void;
}

export default function ItemSheet({ item, vendor, edited, shut, onChosen, onClose }: Props) {
  const { line, most, ready, hint, setQuantity, toggle } = useDishChoice(item, edited);
  const mayAdd = useClashQuestion();
  const submitting = useRef(false);
  const { height } = useWindowDimensions();
  const [tooTall, setTooTall] = useState(false);

  async function submit() {
    if (submitting.current) return;
    submitting.current = true;
    if (await mayAdd(line, edited)) await onChosen(line);
    submitting.current = false;
  }

  // It stays beside the button, unless it would crowd out the options. It is never cut short.
  const combined = item.groups.length > 0 && (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.height > height / 5 && setTooTall(true)}
    >
      <AllergenList live title="Allergens with your choices" info={line.allergens} />
    </View>
  );
  const note = shut ? MESSAGES.notTakingOrders : hint;

  return (
    <Sheet
      title={item.name}
      onClose={onClose}
      footer={
        <>
          {!tooTall && combined}
          <View className="flex-row flex-wrap items-center justify-center gap-x-3 gap-y-2">
            <Stepper label="quantity" value={line.qty} min={1} max={most} onChange={setQuantity} />
            <Button
              label={`${edited ? 'Update' : 'Add'} ${formatPence(linePence(line))}`}
              disabled={shut || !ready}
              onPress={submit}
              className="grow"
            />
          </View>
          {!!note && (
            <Text variant="small" tone="body" aria-live="polite" className="text-center">
              {note}
            </Text>
          )}
        </>
      }
    >
      {!!item.description && <Text>{item.description}</Text>}
      <Card>
        <AllergenList
          title={combined ? 'Allergens before your choices' : 'Allergens'}
          info={item.allergens}
        />
        <KitchenStatement vendor={vendor} />
      </Card>
      {item.groups.map(group => (
        <OptionChoices key={group.id} group={group} chosen={line.optionIds} onToggle={toggle} />
      ))}
      {combined && (
        <Text variant="small">
          Choices only add to the list. Leaving something out doesn't take its allergen away.
        </Text>
      )}
      {tooTall && <Card>{combined}</Card>}
    </Sheet>
  );
}
