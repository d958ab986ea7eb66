import type { Backend } from '../../support/backend';
import { expect } from '../support/journey';
import type { Phone } from '../support/Phone';

/** From the sign-in screen, by the code that reaches the inbox. */
export async function completeSignIn(phone: Phone, backend: Backend, email: string) {
  await phone.fill({ 'E-mail': email });
  await phone.tap('Send me a code');
  await phone.fill({ Code: await backend.inbox.codeFor(email.trim().toLowerCase()) });
  await expect(phone.field('Code')).toBeHidden();
}

/** From any tab. It ends on Account. */
export async function signIn(phone: Phone, backend: Backend, email: string) {
  await phone.tab('Account');
  await phone.tap('Sign in or create account');
  await completeSignIn(phone, backend, email);
}

export async function signOut(phone: Phone) {
  await phone.tab('Account');
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');
  await expect(phone.button('Sign in or create account')).toBeVisible();
}
