import type { RushEdit } from '@trundle/shared/api/trader';
import { FIELDS } from '@trundle/shared/fields';
import { Optional, Rule } from '../../common/dto';

export class RushDto implements RushEdit {
  @Optional() @Rule(FIELDS.ordersPerSlot) ordersPerSlot?: number | null;
  @Optional() @Rule(FIELDS.pauseMinutes) pauseMinutes?: number;
}
