import {
  addedAllergens,
  hasClash,
  listsAny,
  type Allergen,
  type AllergenInfo,
} from '@trundle/shared/allergens';
import { allergenPhrase } from '../../utils/allergenPhrase';
import AllergenTags from '../allergens/AllergenTags';
import Banner from '../Banner';
import WasNow from './WasNow';

interface Props {
  was: AllergenInfo;
  now: AllergenInfo;
  avoided: readonly Allergen[];
}

/** Spells out what was added, so that nobody has to spot the difference between two lists. */
export default function AllergenChange({ was, now, avoided }: Props) {
  const added = addedAllergens(was, now);
  return (
    <>
      {listsAny(added) && (
        <Banner
          tone={hasClash(added, avoided) ? 'chilli' : 'amber'}
          title={`It now ${allergenPhrase(added)}`}
        />
      )}
      <WasNow
        was={<AllergenTags info={was} avoided={avoided} />}
        now={<AllergenTags info={now} avoided={avoided} />}
      />
    </>
  );
}
