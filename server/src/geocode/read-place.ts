import { FIELDS } from '@trundle/shared/fields';
import { POSTCODE_CORPUS_REGEX } from 'postcode';

export interface District {
  outcode: string;
  sector: number | null;
}

type Reading =
  | { kind: 'postcode'; postcode: string }
  | { kind: 'district'; district: District }
  | { kind: 'town'; text: string }
  | { kind: 'malformed' };

const COUNTRY = /[\s,(]+(u\.?k|g\.?b|united kingdom|great britain)$/i;
const POSTCODES = new RegExp(`\\b${POSTCODE_CORPUS_REGEX.source}\\b`, 'gi');
const DISTRICT_AT_END = /\b[a-z]{1,2}\d[a-z\d]?( \d)?$/i;

/** Reads `SW1A` or `SW1A 1` by completing it, so that the postcode rule mends the same slips. */
function readDistrict(text: string): District | undefined {
  if (!/\d/.test(text)) return undefined;
  // Without its space, the sector M1 1 would read as the district M11.
  const endsInSector = /\d[a-z]?[\s.,-]+\d$/i.test(text);
  const whole = endsInSector ? undefined : FIELDS.postcode(`${text} 1AA`).value;
  if (whole) return { outcode: whole.slice(0, -4), sector: null };
  const part = /\d$/.test(text) ? FIELDS.postcode(`${text}AA`).value : undefined;
  return part ? { outcode: part.slice(0, -4), sector: Number(part.at(-3)) } : undefined;
}

/** What someone meant by the text that they typed or pasted. */
export function readPlace(typed: string): Reading {
  const text = typed
    .normalize('NFKC')
    .replace(/\p{Cf}|^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '')
    .replace(COUNTRY, '');

  const postcode =
    FIELDS.postcode(text).value ?? FIELDS.postcode(text.match(POSTCODES)?.at(-1)).value;
  if (postcode) return { kind: 'postcode', postcode };

  const district = readDistrict(text);
  if (district) return { kind: 'district', district };

  const wordless = !/^\p{L}{3,}[\s,]/u.test(text) && text.replace(/\s/g, '').length <= 9;
  if (/^[a-z]{1,2}\d/i.test(text) || (wordless && /\d/.test(text))) return { kind: 'malformed' };

  const afterTown = readDistrict(DISTRICT_AT_END.exec(text)?.[0] ?? '');
  return afterTown ? { kind: 'district', district: afterTown } : { kind: 'town', text };
}
