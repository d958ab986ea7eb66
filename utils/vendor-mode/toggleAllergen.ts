import {
  codesOf,
  combineAllergens,
  kindsOf,
  type Allergen,
  type AllergenCode,
  type AllergenInfo,
  type AllergenKind,
  type AllergenLevel,
} from '@trundle/shared/allergens';

/** Identifies one checkbox: an `allergen`, or one `kind` of it (a cereal or nut), at a `level`. */
export interface AllergenCheckbox {
  level: AllergenLevel;
  allergen: Allergen;
  kind?: AllergenKind;
}

const listCodes = ({ allergen, kind }: AllergenCheckbox) => (kind ? [kind] : codesOf(allergen));

export const isChecked = (info: AllergenInfo, checkbox: AllergenCheckbox) =>
  listCodes(checkbox).some(code => info[checkbox.level].includes(code));

const omitCodes = (codes: AllergenCode[], omitted: AllergenCode[]) =>
  codes.filter(code => !omitted.includes(code));

/** Moves the code to `level`. The first `kind` replaces the generic `allergen` code at that level. */
function addAllergen(
  info: AllergenInfo,
  { level, allergen, kind }: AllergenCheckbox,
): AllergenInfo {
  const code = kind ?? allergen;
  const remainingInfo = {
    contains: omitCodes(info.contains, [code]),
    mayContain: omitCodes(info.mayContain, [code]),
    none: false,
  };
  const hasNamedKind = kindsOf(allergen).some(each => info[level].includes(each));
  const keptCodes = hasNamedKind
    ? remainingInfo[level]
    : omitCodes(remainingInfo[level], [allergen]);
  return { ...remainingInfo, [level]: [...keptCodes, code] };
}

/** Removing the last `kind` restores the generic `allergen` code. */
function removeAllergen(info: AllergenInfo, checkbox: AllergenCheckbox): AllergenInfo {
  const { level, allergen, kind } = checkbox;
  const remainingInfo = { ...info, [level]: omitCodes(info[level], listCodes(checkbox)) };
  if (!kind || isChecked(remainingInfo, { level, allergen })) return remainingInfo;
  return { ...remainingInfo, [level]: [...remainingInfo[level], allergen] };
}

export const toggleAllergen = (info: AllergenInfo, checkbox: AllergenCheckbox) =>
  combineAllergens([
    isChecked(info, checkbox) ? removeAllergen(info, checkbox) : addAllergen(info, checkbox),
  ]);
