import { test as base, expect } from '@playwright/test';
import type { Backend } from '../../support/backend';
import { query } from '../../support/database';
import { Phone, type PhoneOptions } from './Phone';
import { startSite, type Site } from './site';

export { expect };

// TRUNCATE fires no row triggers, so the UPDATE is what removes vendors from the search index.
const RESET_DATABASE = `
  UPDATE vendors SET active = false;
  TRUNCATE users, vendors, rate_limits, push_messages CASCADE`;

interface Journey {
  /** The real server, with no people, vendors or orders. */
  backend: Backend;
  openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Journey, { site: Site }>({
  site: [
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const site = await startSite();
      await provide(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],

  backend: async ({ site: { backend } }, provide) => {
    // Retried if it deadlocks with a job from the previous journey.
    await expect(() => query(backend.databaseUrl, RESET_DATABASE)).toPass();
    backend.switch.setFaults({});
    backend.switch.ledger.clear();
    backend.inbox.mails.length = 0;
    await provide(backend);
  },

  openPhone: async ({ browser, site, backend }, provide) => {
    const phones: Phone[] = [];
    await provide(async options => {
      const phone = await Phone.open(browser, { ...site, backend }, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    expect(phones.flatMap(phone => phone.crashes)).toEqual([]);
  },
});
