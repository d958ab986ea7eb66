import type {
  NewSessions,
  SessionCancel,
  SessionEdit,
  SessionInput,
  SessionQuery,
} from '@trundle/shared/api/trader';
import { FIELDS } from '@trundle/shared/fields';
import { ConfirmableDto, PageQueryDto } from '../../common/common.dto';
import { Flag, Id, OneOf, Optional, Rule } from '../../common/dto';

class SessionDto implements SessionInput {
  @Rule(FIELDS.day) day: string;
  @Rule(FIELDS.clockTime) startTime: string;
  @Rule(FIELDS.clockTime) endTime: string;
  @Flag() acceptingOrders: boolean;
}

export class NewSessionsDto extends SessionDto implements NewSessions {
  @Id() pitchId: string;
  @Rule(FIELDS.weeks) weeks: number;
}

export class SessionEditDto extends SessionDto implements SessionEdit {
  @Optional() @Id() pitchId?: string;
  @Optional() @Flag() confirmed?: boolean;
}

export class SessionCancelDto extends ConfirmableDto implements SessionCancel {
  @Optional() @Flag() andLater?: boolean;
}

export class SessionQueryDto extends PageQueryDto implements SessionQuery {
  @OneOf(['upcoming', 'past']) when: 'upcoming' | 'past';
}
