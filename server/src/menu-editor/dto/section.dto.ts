import type { Arrangement, SectionInput } from '@trundle/shared/api/menu';
import { FIELDS } from '@trundle/shared/fields';
import { LIMITS } from '@trundle/shared/limits';
import { IdList, Rule } from '../../common/dto';

export class SectionDto implements SectionInput {
  @Rule(FIELDS.name) title: string;
}

export class ArrangementDto implements Arrangement {
  @IdList({ max: LIMITS.itemsPerMenu }) ids: string[];
}
