import { FIELDS } from '@trundle/shared/fields';
import { Rule } from '../../common/dto';

export class GeocodeQueryDto {
  @Rule(FIELDS.place) q: string;
}
