import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import type { ApiClient } from '../../support/api-client';
import { PHONE } from './browser';
import type { Site } from './site';

type Words = string | RegExp;

export interface PhoneOptions {
  /** A postcode already searched for. Left out, this is a fresh install. */
  near?: string;
  /** Gives the phone this client's device id and session. */
  as?: ApiClient;
  /** What the device can do, as the browser entry's query: `googlePay`, `notifications=denied`. */
  device?: string;
  context?: BrowserContextOptions;
}

/** One device with the app open. Its locators see only what a person could. */
export class Phone {
  readonly crashes: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error => this.crashes.push(error));
  }

  static async open(
    browser: Browser,
    site: Site,
    { near, as, device = '', context }: PhoneOptions = {},
  ) {
    const saved: Record<string, unknown> = {};
    if (as) saved['secure/credentials.v1'] = { deviceId: as.deviceId, token: as.token ?? null };
    if (near) {
      const { label, lat, lng } = await site.backend
        .client()
        .call('GET /v1/geocode', { query: { q: near } });
      saved['trundle.v1.searchLocation'] = { current: { label, lat, lng, radiusKm: 5 } };
    }
    const localStorage = Object.entries(saved).map(([key, value]) => ({
      name: `customer/${key}`,
      value: JSON.stringify(value),
    }));
    const storageState = { cookies: [], origins: [{ origin: site.url, localStorage }] };
    const profile = await browser.newContext({ ...PHONE, storageState, ...context });
    const phone = new Phone(await profile.newPage());
    await phone.page.goto(`${site.url}/?${device}`);
    return phone;
  }

  role = (role: Parameters<Page['getByRole']>[0], name?: Words) =>
    this.page.getByRole(role, { name, exact: true });

  button = (name: Words) => this.role('button', name);

  field = (label: Words) => this.role('textbox', label);

  text = (words: Words) => this.page.getByText(words, { exact: true }).filter({ visible: true });

  tap = (name: Words) => this.button(name).click();

  tab = (name: string) => this.role('tab', new RegExp(`^${name}`)).click();

  async fill(values: Record<string, string>) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }

  /** Every notification shown since the app opened. */
  notifications = (hasText?: Words) => this.page.locator('#notifications article', { hasText });

  restart = () => this.page.reload();

  setOffline = (offline: boolean) => this.page.context().setOffline(offline);

  setTextSize = (percent: number) =>
    this.page.addStyleTag({ content: `html { font-size: ${percent}% }` });
}
