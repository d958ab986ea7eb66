import type { MenuOption, StockEdit } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import { Flag, Optional, Rule } from '../../common/dto';

export class ItemStockDto implements StockEdit {
  @Optional() @Flag() soldOut?: boolean;
  @Optional() @Rule(FIELDS.portionsLeft) portionsLeft?: number | null;
}

export class OptionStockDto implements Pick<MenuOption, 'soldOut'> {
  @Flag() soldOut: boolean;
}
