import { AuthSession } from '../access/entities/auth-session.entity';
import { EmailedCode } from '../codes/entities/emailed-code.entity';
import { PushToken } from '../push/entities/push-token.entity';
import { User } from '../users/entities/user.entity';

// prettier-ignore
export const ENTITIES = [
  User,
  AuthSession,
  EmailedCode,
  PushToken,
];
