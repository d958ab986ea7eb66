import { LIMITS } from '@trundle/shared/limits';
import type { Mail } from '../mail/mail-layout';

export const codeMail = (to: string, code: string, purpose: string): Mail => ({
  to,
  subject: `Your Trundle code to ${purpose}`,
  paragraphs: [`Enter this code in the app to ${purpose}.`],
  highlight: code,
  closing: [
    `It works once, within ${LIMITS.codeMinutes} minutes. Don't share it with anyone.`,
    "If you didn't ask for it, you can ignore this e-mail.",
  ],
});
