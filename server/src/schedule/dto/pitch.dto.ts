import type { PitchInput } from '@trundle/shared/api/trader';
import { FIELDS } from '@trundle/shared/fields';
import { PointDto } from '../../common/common.dto';
import { Nested, Optional, Rule } from '../../common/dto';

export class PitchInputDto implements PitchInput {
  @Rule(FIELDS.name) placeLabel: string;
  @Optional() @Rule(FIELDS.postcode) postcode?: string;
  @Optional() @Nested(() => PointDto) position?: PointDto;
}
