import type { LineNames } from './api/checkout';
import { searchKey } from './discovery';

/** `searchKey` strips punctuation, so digit groups are compared too: "1.5 L" differs from "15 L". */
const getDigitGroups = (name: string) => name.normalize('NFKD').match(/\d+/g)?.join(' ');

const isSameName = (a: string, b: string) =>
  a === b || (searchKey(a) === searchKey(b) && getDigitGroups(a) === getDigitGroups(b));

/**
 * Compares two versions of one line, ignoring case, accents and punctuation. Options are matched by
 * id, so their order is irrelevant.
 */
export function hasSameNames(previous: LineNames, current: LineNames): boolean {
  if (!isSameName(previous.itemName, current.itemName)) return false;
  return current.optionNames.every((currentName, index) => {
    const previousIndex = previous.optionIds.findIndex(id => id === current.optionIds[index]);
    const previousName = previous.optionNames[previousIndex];
    return previousName !== undefined && isSameName(previousName, currentName);
  });
}

export const pickLineNames = ({ itemName, optionIds, optionNames }: LineNames): LineNames => ({
  itemName,
  optionIds,
  optionNames,
});
