import { expect } from '../support/journey';
import type { Phone } from '../support/Phone';

/** Waits until the store's throttled write has put `text` in the device's storage. */
export async function waitForStoredText(phone: Phone, text: string) {
  await expect.poll(() => phone.page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}
