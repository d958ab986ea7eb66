import { randomInt } from 'node:crypto';
import { LIMITS } from '@trundle/shared/limits';
import { refuse } from './refusals';
import type { World } from './world';

export function issueCode(world: World, subject: string, email = subject) {
  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
  world.codes.set(subject, { code, tries: 0, expiresAt: Date.now() + LIMITS.codeMinutes * 60_000 });
  world.mailed.set(email, code);
}

export function redeemCode(world: World, subject: string, code: string) {
  const issued = world.codes.get(subject);
  if (
    !issued ||
    ++issued.tries > LIMITS.codeTries ||
    issued.expiresAt < Date.now() ||
    issued.code !== code
  ) {
    refuse('wrong_code', "That code isn't right, or has expired");
  }
  world.codes.delete(subject);
}
