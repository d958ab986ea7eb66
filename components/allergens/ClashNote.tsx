import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { clashesWith, listsAny, type Allergen, type AllergenInfo } from '@trundle/shared/allergens';
import { onYourList } from '../../utils/allergenPhrase';
import Fact from '../Fact';

/** Says in words what a red tag says by its colour. */
export default function ClashNote({
  info,
  avoided,
}: {
  info: AllergenInfo;
  avoided: readonly Allergen[];
}) {
  const clashes = clashesWith(info, avoided);
  return listsAny(clashes) ? (
    <Fact icon={OctagonAlert} tone="chilli">
      {onYourList(clashes)}
    </Fact>
  ) : null;
}
