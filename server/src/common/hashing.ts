import { createHmac, hash } from 'node:crypto';

/** For random credentials, which nobody could find by guessing. */
export const sha256 = (text: string) => hash('sha256', text);

/** For codes and addresses, which could be guessed from a plain hash. */
export const keyedHash = (secret: string, text: string) =>
  createHmac('sha256', secret).update(text).digest('hex');
