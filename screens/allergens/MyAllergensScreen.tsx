import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Nut from 'lucide-react-native/icons/nut';
import AllergenPicker from '../../components/allergens/AllergenPicker';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Fact from '../../components/Fact';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { allergensChosen, selectMyAllergens } from '../../store/myAllergens';
import HideClashesRow from '../common/HideClashesRow';

/** Each tap is kept at once, so that going back can never lose an allergen. */
export default function MyAllergensScreen({ navigation }: ScreenProps<'MyAllergens'>) {
  const dispatch = useAppDispatch();
  const avoided = useAppSelector(selectMyAllergens);
  return (
    <Screen title="My allergens" footer={<Button label="Done" onPress={navigation.goBack} />}>
      <Text>
        Choose what you, or someone you order for, must avoid. Menus then mark every dish and option
        that contains it or may contain it.
      </Text>
      <AllergenPicker
        label="Allergens to avoid"
        value={avoided}
        onChange={chosen => dispatch(allergensChosen(chosen))}
      />
      {avoided.length > 0 && (
        <RowGroup>
          <HideClashesRow />
        </RowGroup>
      )}
      <Card>
        <Fact icon={Nut}>
          Peanuts and tree nuts are listed apart. So are the two kinds of shellfish: crustaceans,
          such as prawns, and molluscs, such as mussels.
        </Fact>
        <Fact icon={TriangleAlert}>
          Marks rely on what each vendor declares, and small kitchens share their equipment. For a
          severe allergy, or one not listed here, call the vendor before you order.
        </Fact>
        <Fact icon={Lock}>
          This list stays on this phone, and signing out clears it. A vendor sees it only if you
          agree at checkout.
        </Fact>
      </Card>
    </Screen>
  );
}
