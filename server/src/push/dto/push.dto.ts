import type { PushReceipts, PushToken } from '@trundle/shared/api/push';
import { typed } from '@trundle/shared/fields/rule';
import { LIMITS } from '@trundle/shared/limits';
import { IdList, Rule } from '../../common/dto';

const appleToken = typed('This must be 64 to 400 hexadecimal digits', text =>
  /^[\da-f]{64,400}$/i.test(text) ? text.toLowerCase() : null,
);

export class PushReceiptsDto implements PushReceipts {
  @IdList({ max: LIMITS.pushReceipts }) ids: string[];
}

export class PushTokenDto implements PushToken {
  @Rule(appleToken) token: string;
}
