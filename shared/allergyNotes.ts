import { ALLERGENS, codesOf, type Allergen } from './allergens';

const CONDITION = /\b(al+erg|anaph|intoleran|co?eliac|epi[\s-]?pen|jext|gf\b)/i;

const SYNONYMS: Partial<Record<Allergen, string[]>> = {
  gluten: ['coeliac', 'celiac', 'gf'],
  crustaceans: ['shellfish', 'seafood', 'prawn'],
  fish: ['seafood'],
  milk: ['dairy', 'lactose'],
  molluscs: ['shellfish', 'seafood'],
  peanuts: ['nut', 'groundnut'],
  sesame: ['tahini'],
  soya: ['soy'],
  sulphites: ['sulfite'],
  tree_nuts: ['nut', 'treenut'],
};

function isMentioned(allergen: Allergen, note: string) {
  const names = [...codesOf(allergen), ...(SYNONYMS[allergen] ?? [])];
  const singularNames = names.map(name => name.replace(/s$/, ''));
  return new RegExp(`\\b(${singularNames.join('|')})s?(free)?\\b`, 'i').test(note);
}

/** The allergens that `note` names. An ambiguous word, such as "nuts", gives each that it can mean. */
export const findMentionedAllergens = (note: string) =>
  ALLERGENS.filter(allergen => isMentioned(allergen, note));

const AVOIDANCE =
  /\b(no|not|non|without|avoid\w*|(ca|do|does|must)n['’]?t|cannot|never|out|omit|remove|react\w*|sensitiv\w*|severe\w*|ill|sick)\b|free\b/i;

/** Whether a note to the vendor should prompt the customer to declare an allergy. Errs towards asking. */
export const readsLikeAllergy = (note: string) =>
  CONDITION.test(note) || (AVOIDANCE.test(note) && findMentionedAllergens(note).length > 0);
