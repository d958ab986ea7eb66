import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { DEVICE_HEADER } from '@trundle/shared/api/common';
import { unauthorised } from '../common/api-error';
import { sha256 } from '../common/hashing';
import { uuid } from '../common/uuid';
import { Database } from '../database/database.service';
import { ACCESS_LEVEL, type AccessLevel } from './access.decorator';
import { requestOf, type Caller } from './caller';

type Account = Pick<Caller, 'userId' | 'ownVendorId'>;

const NO_ACCOUNT: Account = { userId: null, ownVendorId: null };

const SELECT_ACCOUNT = {
  name: 'select-account',
  text: `SELECT s.user_id AS "userId", v.id AS "ownVendorId"
         FROM auth_sessions s LEFT JOIN vendors v ON v.owner_user_id = s.user_id
         WHERE s.device_hash = $1 AND s.token_hash = $2`,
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
    const account = authorization ? await this.getAccount(deviceHash, authorization) : NO_ACCOUNT;
    request.caller = { deviceHash, ip: request.ip, ...account };
    return true;
  }

  private async getAccount(deviceHash: string, authorization: string): Promise<Account> {
    const token = /^Bearer +(\S+)$/i.exec(authorization)?.[1];
    if (!token) throw unauthorised();
    const [account] = await this.db.rows<Account>(SELECT_ACCOUNT, [deviceHash, sha256(token)]);
    if (!account) throw unauthorised();
    return account;
  }
}
