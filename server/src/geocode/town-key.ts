import { searchKey } from '@trundle/shared/discovery';

const SPELLINGS = new Map([
  ['saint', 'st'],
  ['upon', 'on'],
  ['gt', 'great'],
  ['co', 'county'],
]);

/** Equal for `St. Neots` and `saint neots`, or `Stoke-on-Trent` and `Stoke upon Trent`. */
export const townKey = (name: string) =>
  searchKey(name.toLowerCase().replace(/\p{L}+/gu, word => SPELLINGS.get(word) ?? word));
