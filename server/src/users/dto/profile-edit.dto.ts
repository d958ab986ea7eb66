import type { ProfileEdit } from '@trundle/shared/api/account';
import { FIELDS } from '@trundle/shared/fields';
import { optional } from '@trundle/shared/fields/rule';
import { Flag, Nested, Nullable, Optional, Rule } from '../../common/dto';
import { AddressDto } from '../../geocode/dto/address.dto';

export class ProfileEditDto implements ProfileEdit {
  @Optional() @Rule(optional(FIELDS.name)) name?: string | null;
  @Optional() @Rule(optional(FIELDS.phone)) phone?: string | null;
  @Optional() @Nullable() @Nested(() => AddressDto) defaultAddress?: AddressDto | null;
  @Optional() @Flag() nearbyAlerts?: boolean;
  @Optional() @Rule(FIELDS.alertRadiusKm) alertRadiusKm?: number;
}
