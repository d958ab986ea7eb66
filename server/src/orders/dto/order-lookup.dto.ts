import type { LookupAnswer, LookupRequest } from '@trundle/shared/api/orders';
import { FIELDS } from '@trundle/shared/fields';
import { Rule } from '../../common/dto';

export class LookupRequestDto implements LookupRequest {
  @Rule(FIELDS.orderReference) publicRef: string;
}

export class LookupAnswerDto extends LookupRequestDto implements LookupAnswer {
  @Rule(FIELDS.emailedCode) code: string;
}
