import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { DEVICE_HEADER } from '@trundle/shared/api/common';
import { unauthorised } from '../common/api-error';
import { sha256 } from '../common/hashing';
import { uuid } from '../common/uuid';
import { Database } from '../database/database.service';
import { ACCESS_LEVEL, type AccessLevel } from './access.decorator';
import { requestOf } from './caller';

const SESSION_USER = {
  name: 'session-user',
  text: 'SELECT user_id AS "userId" FROM auth_sessions WHERE device_hash = $1 AND token_hash = $2',
};

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly db: Database,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const level = this.reflector.getAllAndOverride<AccessLevel | undefined>(ACCESS_LEVEL, [
      context.getHandler(),
      context.getClass(),
    ]);
    const request = requestOf(context);
    const { authorization } = request.headers;
    if (level === 'public' || (level === 'optional' && !authorization)) return true;

    const deviceId = uuid(request.headers[DEVICE_HEADER]).value;
    if (!level || !deviceId || (level === 'signed-in' && !authorization)) throw unauthorised();
    const deviceHash = sha256(deviceId);
    const userId = authorization ? await this.userOf(deviceHash, authorization) : null;
    request.caller = { deviceHash, userId, ip: request.ip };
    return true;
  }

  private async userOf(deviceHash: string, authorization: string): Promise<string> {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    if (!token) throw unauthorised();
    const [session] = await this.db.rows<{ userId: string }>(SESSION_USER, [
      deviceHash,
      sha256(token),
    ]);
    if (!session) throw unauthorised();
    return session.userId;
  }
}
