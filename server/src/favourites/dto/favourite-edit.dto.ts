import type { FavouriteEdit } from '@trundle/shared/api/favourites';
import { Flag, Optional } from '../../common/dto';

export class FavouriteEditDto implements FavouriteEdit {
  @Optional() @Flag() muted?: boolean;
}
