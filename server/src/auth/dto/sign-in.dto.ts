import type { CodeRequest, SignInRequest } from '@trundle/shared/api/account';
import { FIELDS } from '@trundle/shared/fields';
import { Rule } from '../../common/dto';

export class CodeRequestDto implements CodeRequest {
  @Rule(FIELDS.email) email: string;
}

export class SignInDto extends CodeRequestDto implements SignInRequest {
  @Rule(FIELDS.emailedCode) code: string;
}
