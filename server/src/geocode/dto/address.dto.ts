import type { AddressInput } from '@trundle/shared/api/geocode';
import { FIELDS } from '@trundle/shared/fields';
import { PointDto } from '../../common/common.dto';
import { Nested, Optional, Rule } from '../../common/dto';

export class AddressDto implements AddressInput {
  @Rule(FIELDS.addressLine) line1: string;
  @Rule(FIELDS.town) town: string;
  @Rule(FIELDS.postcode) postcode: string;
  @Optional() @Nested(() => PointDto) position?: PointDto;
}
