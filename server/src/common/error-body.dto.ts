import { ApiProperty, ApiPropertyOptional } from '@nestjs/swagger';
import type { OrderChange } from '@trundle/shared/api/checkout';
import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '@trundle/shared/api/errors';

export class ErrorBodyDto implements ErrorBody {
  @ApiProperty({ enum: Object.keys(ERROR_STATUS) }) code: ErrorCode;
  @ApiProperty() message: string;
  @ApiPropertyOptional({ type: 'object', additionalProperties: { type: 'string' } })
  fields?: Record<string, string>;
  @ApiPropertyOptional({ type: [Object] }) changes?: OrderChange[];
  @ApiPropertyOptional() liveOrders?: number;
}
