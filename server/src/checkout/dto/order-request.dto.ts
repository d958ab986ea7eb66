import { ALLERGENS, type Allergen } from '@trundle/shared/allergens';
import type { OrderRequest, SeenLine } from '@trundle/shared/api/checkout';
import { FULFILMENTS, type DeclaredAllergy, type Fulfilment } from '@trundle/shared/api/orders';
import type { Pitch } from '@trundle/shared/api/vendors';
import { FIELDS } from '@trundle/shared/fields';
import { money } from '@trundle/shared/fields/numbers';
import { LIMITS } from '@trundle/shared/limits';
import { Equals } from 'class-validator';
import { PointDto } from '../../common/common.dto';
import {
  Flag,
  Id,
  IdList,
  ListOf,
  Nested,
  NestedList,
  OneOf,
  Optional,
  Rule,
  TextList,
} from '../../common/dto';
import { AddressDto } from '../../geocode/dto/address.dto';
import { AllergenInfoDto } from '../../menus/dto/allergen-info.dto';

const MOST_OPTIONS = LIMITS.groupsPerItem * LIMITS.optionsPerGroup;

/** Any amount that a basket could show. The order's own limit comes later, with a better message. */
const seenAmount = money(
  LIMITS.pricePence * (MOST_OPTIONS + 1) * LIMITS.quantity * LIMITS.linesPerOrder,
);

class SeenPitchDto extends PointDto implements Pitch {
  @Rule(FIELDS.name) placeLabel: string;
}

class SeenLineDto implements SeenLine {
  @Id() itemId: string;
  @Rule(FIELDS.name) itemName: string;
  @IdList({ max: MOST_OPTIONS }) optionIds: string[];
  @TextList(FIELDS.name, { max: MOST_OPTIONS }) optionNames: string[];
  @Rule(seenAmount) unitPence: number;
  @Rule(FIELDS.quantity) qty: number;
  @Nested(() => AllergenInfoDto) allergens: AllergenInfoDto;
}

class DeclaredAllergyDto implements DeclaredAllergy {
  @ListOf(ALLERGENS) allergens: Allergen[];
  @Rule(FIELDS.note) details: string;

  @Equals(true, { message: 'Agree to share your allergy with the vendor, or remove it' })
  @Flag()
  consent: true;
}

export class OrderRequestDto implements OrderRequest {
  @Id() idempotencyKey: string;
  @Id() sessionId: string;
  @Nested(() => SeenPitchDto) pitch: SeenPitchDto;
  @NestedList(() => SeenLineDto, { min: 1, max: LIMITS.linesPerOrder }) lines: SeenLineDto[];
  @OneOf(FULFILMENTS) fulfilment: Fulfilment;
  @Optional() @Nested(() => AddressDto) address?: AddressDto;
  @Rule(FIELDS.instant) readyAt: string;
  @Rule(FIELDS.note) note: string;
  @Optional() @Nested(() => DeclaredAllergyDto) allergy?: DeclaredAllergyDto;
  @Rule(FIELDS.name) customerName: string;
  @Rule(FIELDS.phone) phone: string;
  @Rule(FIELDS.email) email: string;
  @Rule(FIELDS.price) deliveryFeePence: number;
  @Rule(seenAmount) totalPence: number;
}
