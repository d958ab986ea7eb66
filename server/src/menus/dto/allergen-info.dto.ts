import { ALLERGEN_CODES, type AllergenCode, type AllergenInfo } from '@trundle/shared/allergens';
import { Flag, ListOf } from '../../common/dto';

export class AllergenInfoDto implements AllergenInfo {
  @ListOf(ALLERGEN_CODES) contains: AllergenCode[];
  @ListOf(ALLERGEN_CODES) mayContain: AllergenCode[];
  @Flag() none: boolean;
}
