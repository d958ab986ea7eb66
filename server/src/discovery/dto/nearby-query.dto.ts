import type { NearbyQuery } from '@trundle/shared/api/vendors';
import { CUISINES, type Cuisine } from '@trundle/shared/cuisines';
import { FIELDS } from '@trundle/shared/fields';
import { PageQueryDto } from '../../common/common.dto';
import { OneOf, Optional, QueryFlag, QueryNumber, Rule } from '../../common/dto';

export class NearbyQueryDto extends PageQueryDto implements NearbyQuery {
  @QueryNumber(FIELDS.lat) lat: number;
  @QueryNumber(FIELDS.lng) lng: number;
  @Optional() @QueryNumber(FIELDS.searchRadiusKm) radiusKm?: number;
  @Optional() @Rule(FIELDS.search) q?: string;
  @Optional() @OneOf(CUISINES) cuisine?: Cuisine;
  @Optional() @QueryFlag() delivers?: boolean;
  @Optional() @QueryFlag() favourites?: boolean;
}
