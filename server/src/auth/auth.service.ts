import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { SignedIn, SignInRequest } from '@trundle/shared/api/account';
import type { Caller } from '../access/caller';
import { AuthSession } from '../access/entities/auth-session.entity';
import { codeMail } from '../codes/code-mail';
import { EmailedCodes } from '../codes/emailed-codes.service';
import { invalidField } from '../common/api-error';
import { sha256 } from '../common/hashing';
import { Database, type Tx } from '../database/database.service';
import { Mailer } from '../mail/mailer.service';
import { CustomerRecords } from '../orders/customer-records.service';
import { PushInbox } from '../push/push-inbox.service';
import { User } from '../users/entities/user.entity';
import { readProfile } from '../users/read-profile';

const subjectOf = (email: string) => `mailto:${email}`;

@Injectable()
export class AuthService {
  constructor(
    private readonly db: Database,
    private readonly codes: EmailedCodes,
    private readonly mailer: Mailer,
    private readonly customers: CustomerRecords,
    private readonly pushes: PushInbox,
  ) {}

  async sendCode(caller: Caller, email: string): Promise<void> {
    const code = await this.codes.issue(subjectOf(email), caller);
    if ((await this.mailer.send(codeMail(email, code, 'sign in'))) === 'bounced')
      throw invalidField('email', "We couldn't send to that address. Check it for a slip");
  }

  async signIn(caller: Caller, { email, code }: SignInRequest): Promise<SignedIn> {
    const { deviceHash } = caller;
    const authSubject = subjectOf(email);
    await this.codes.redeem(authSubject, code, caller);
    const token = randomBytes(32).toString('base64url');

    return this.db.transaction(async tx => {
      const insert = tx.manager.createQueryBuilder().insert().into(User);
      await insert.values({ authSubject, email }).orIgnore().execute();
      const { id: userId } = await tx.manager.findOneByOrFail(User, { authSubject });
      const earlier = await tx.manager.findOneBy(AuthSession, { deviceHash });
      if (earlier && earlier.userId !== userId) await this.endSession(tx, deviceHash);
      await tx.manager.upsert(
        AuthSession,
        { deviceHash, userId, tokenHash: sha256(token), createdAt: new Date() },
        ['deviceHash'],
      );
      await this.customers.moveToAccount(tx, deviceHash, userId);
      return { token, profile: await readProfile(tx, userId) };
    });
  }

  signOut({ deviceHash }: Caller): Promise<void> {
    return this.db.transaction(tx => this.endSession(tx, deviceHash));
  }

  private async endSession(tx: Tx, deviceHash: string) {
    await tx.manager.delete(AuthSession, { deviceHash });
    await this.customers.dropGrants(tx, deviceHash);
    await this.pushes.empty(tx, deviceHash);
  }
}
