import { VENDOR_MOVES, type Delay, type StatusMove } from '@trundle/shared/api/board';
import { FIELDS } from '@trundle/shared/fields';
import { Flag, OneOf, Optional, Rule } from '../../common/dto';

export class StatusMoveDto implements StatusMove {
  @OneOf(VENDOR_MOVES) to: StatusMove['to'];
  @Optional() @Rule(FIELDS.reason) reason?: string;
  @Optional() @Flag() allergySeen?: boolean;
}

export class DelayDto implements Delay {
  @Rule(FIELDS.instant) readyAt: string;
}
