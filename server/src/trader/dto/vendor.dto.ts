import type { VendorInput } from '@trundle/shared/api/trader';
import { CUISINES, type Cuisine } from '@trundle/shared/cuisines';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import { ConfirmableDto } from '../../common/common.dto';
import { Flag, ListOf, Rule } from '../../common/dto';

export class VendorDto extends ConfirmableDto implements VendorInput {
  @Rule(FIELDS.name) name: string;
  @Rule(FIELDS.description) description: string;
  @ListOf(CUISINES, { min: 1, max: LIMITS.cuisinesPerVendor }) cuisines: Cuisine[];
  @Rule(FIELDS.phone) phone: string;
  @Rule(FIELDS.crossContact) crossContact: string;
  @Flag() deliveryEnabled: boolean;
  @Rule(FIELDS.deliveryRadiusKm) deliveryRadiusKm: number;
  @Rule(FIELDS.price) deliveryFeePence: number;
  @Rule(FIELDS.price) minOrderPence: number;
  @Rule(FIELDS.prepMinutes) prepMinutes: number;
  @Flag() isIndependent: boolean;
  @Flag() active: boolean;
  @Flag() autoAcceptAdvance: boolean;
}
