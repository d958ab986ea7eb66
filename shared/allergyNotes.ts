import { ALLERGEN_CODES } from './allergens';

const CONDITION = /\b(al+erg|anaph|intoleran|co?eliac|epi[\s-]?pen|jext|gf\b)/i;

const EVERYDAY_NAMES = [
  'nut',
  'treenut',
  'groundnut',
  'dairy',
  'lactose',
  'shellfish',
  'seafood',
  'prawn',
  'soy',
  'tahini',
  'sulfite',
];
const foods = [...ALLERGEN_CODES, ...EVERYDAY_NAMES].map(name => name.replace(/s$/, ''));
const FOOD = new RegExp(`\\b(${foods.join('|')})s?(free)?\\b`, 'i');

const AVOIDANCE =
  /\b(no|not|non|without|avoid\w*|(ca|do|does|must)n['’]?t|cannot|never|out|omit|remove|react\w*|sensitiv\w*|severe\w*|ill|sick)\b|free\b/i;

/** Whether a note to the vendor should prompt the customer to declare an allergy. Errs towards asking. */
export const readsLikeAllergy = (note: string) =>
  CONDITION.test(note) || (FOOD.test(note) && AVOIDANCE.test(note));
