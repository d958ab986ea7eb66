import { randomInt } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { LIMITS } from '@trundle/shared/limits';
import { Repository } from 'typeorm';
import type { Caller } from '../access/caller';
import { ApiError } from '../common/api-error';
import { keyedHash } from '../common/hashing';
import { Database } from '../database/database.service';
import { deleteInBatches } from '../database/delete-in-batches';
import { Jobs } from '../jobs/jobs.service';
import { RateLimits, type RateLimit } from '../rate-limits/rate-limits.service';
import { Settings } from '../settings/settings';
import { EmailedCode } from './entities/emailed-code.entity';

const LIFE_MS = LIMITS.codeMinutes * 60_000;

// A whole festival can share one mobile network's address.
const PER_ADDRESS: RateLimit = { name: 'code-ip', points: 2_000, seconds: 900 };
const PER_DEVICE: RateLimit = { name: 'code-device', points: 20, seconds: 3_600 };
const PER_SUBJECT: RateLimit = { name: 'code-subject', points: 5, seconds: 900 };
const PER_SUBJECT_DAILY: RateLimit = { name: 'code-subject-day', points: 20, seconds: 86_400 };

// One statement counts the try and spends a right code, so parallel tries queue on the row.
const TRY_CODE = `
  UPDATE emailed_codes SET tries_left = CASE WHEN code_hash = $2 THEN 0 ELSE tries_left - 1 END
  WHERE subject_hash = $1 AND tries_left > 0 AND expires_at > $3
  RETURNING code_hash = $2 AS matches`;

const WRONG_CODE = 'That code is wrong or has expired. Check it, or ask for a new one';

/** Codes that show that someone can read an address's e-mail. A subject has one at a time. */
@Injectable()
export class EmailedCodes implements OnModuleInit {
  constructor(
    @InjectRepository(EmailedCode) private readonly codes: Repository<EmailedCode>,
    private readonly db: Database,
    private readonly limits: RateLimits,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
  ) {}

  onModuleInit() {
    this.jobs.every(LIFE_MS, () =>
      deleteInBatches(this.db, 'emailed_codes', 'expires_at < $1', [new Date()]),
    );
  }

  async issue(subject: string, caller: Caller): Promise<string> {
    await this.limits.consume(PER_DEVICE, caller.deviceHash);
    await this.limits.consume(PER_ADDRESS, caller.ip);
    await this.limits.consume(PER_SUBJECT, subject);
    await this.limits.consume(PER_SUBJECT_DAILY, subject);
    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    await this.codes.upsert(
      {
        ...this.hashes(subject, code),
        triesLeft: LIMITS.codeTries,
        expiresAt: new Date(Date.now() + LIFE_MS),
      },
      ['subjectHash'],
    );
    return code;
  }

  async redeem(subject: string, code: string, caller: Caller): Promise<void> {
    await this.limits.consume(PER_ADDRESS, caller.ip);
    const { subjectHash, codeHash } = this.hashes(subject, code);
    const [tried] = await this.db.rows<{ matches: boolean }>(TRY_CODE, [
      subjectHash,
      codeHash,
      new Date(),
    ]);
    if (!tried?.matches)
      throw new ApiError('wrong_code', WRONG_CODE, { fields: { code: WRONG_CODE } });
  }

  private hashes(subject: string, code: string) {
    const { codeSecret } = this.settings;
    return {
      subjectHash: keyedHash(codeSecret, subject),
      codeHash: keyedHash(codeSecret, `${subject} ${code}`),
    };
  }
}
