import type { GroupInput, ItemEdit, ItemInput, OptionInput } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import { whole } from '@trundle/shared/fields/numbers';
import { LIMITS } from '@trundle/shared/limits';
import { Id, Nested, NestedList, Optional, Rule } from '../../common/dto';
import { AllergenInfoDto } from '../../menus/dto/allergen-info.dto';

class FoodDto {
  @Rule(FIELDS.name) name: string;
  @Rule(FIELDS.price) pricePence: number;
  @Nested(() => AllergenInfoDto) allergens: AllergenInfoDto;
}

class OptionDto extends FoodDto implements OptionInput {
  @Optional() @Id() id?: string;
}

class GroupDto implements GroupInput {
  @Optional() @Id() id?: string;
  @Rule(FIELDS.name) name: string;
  @Rule(FIELDS.choices) minChoices: number;
  @Rule(FIELDS.choices) maxChoices: number;
  @NestedList(() => OptionDto, { max: LIMITS.optionsPerGroup }) options: OptionDto[];
}

export class ItemDto extends FoodDto implements ItemInput {
  @Id() sectionId: string;
  @Rule(FIELDS.description) description: string;
  @NestedList(() => GroupDto, { max: LIMITS.groupsPerItem }) groups: GroupDto[];
}

export class ItemEditDto extends ItemDto implements ItemEdit {
  @Rule(whole(0, Number.MAX_SAFE_INTEGER)) revision: number;
}
