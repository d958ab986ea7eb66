import { expect, it } from 'vitest';
import { uniqueEmail } from '../support/api-client';
import { placeOrder } from '../support/customer';
import { setUpTrader } from '../support/trader';
import { refusalOf, type Side } from './sides';

export function accounts(side: Side) {
  it('signs in with the e-mailed code, once, until sign-out', async () => {
    const [phone, email] = [side.client(), uniqueEmail()];
    expect(await refusalOf(phone.call('GET /v1/profile'))).toBe('401 unauthorised');
    expect(await refusalOf(phone.call('POST /v1/auth/code', { body: { email: 'nobody' } }))).toBe(
      '422 invalid email',
    );

    await phone.call('POST /v1/auth/code', { body: { email: ` ${email.toUpperCase()}` } });
    const code = await side.inbox.codeFor(email);
    const signIn = (code: string) => phone.call('POST /v1/auth/sign-in', { body: { email, code } });
    expect(await refusalOf(signIn(code === '000000' ? '111111' : '000000'))).toBe('422 wrong_code');
    phone.token = (await signIn(code)).token;
    expect(await refusalOf(signIn(code))).toBe('422 wrong_code');
    expect(await phone.call('GET /v1/profile')).toEqual({
      id: expect.any(String),
      email,
      name: '',
      phone: '',
      defaultAddress: null,
      nearbyAlerts: false,
      alertRadiusKm: 5,
      vendorId: null,
    });

    await phone.call('POST /v1/auth/sign-out');
    expect(await refusalOf(phone.call('GET /v1/orders'))).toBe('401 unauthorised');
  });

  it('cleans a profile, and keeps alerts off without an address', async () => {
    const phone = await side.client().signIn();
    const edit = (body: object) => phone.call('PATCH /v1/profile', { body });
    const defaultAddress = { line1: '1 Sample Street', town: 'Manchester', postcode: 'm11ae' };
    expect(await edit({ phone: '07700 900123', defaultAddress, nearbyAlerts: true })).toMatchObject(
      {
        phone: '+447700900123',
        defaultAddress: { postcode: 'M1 1AE' },
        nearbyAlerts: true,
      },
    );
    expect(await refusalOf(edit({ phone: '123' }))).toBe('422 invalid phone');
    expect(await edit({ defaultAddress: null })).toMatchObject({
      phone: '+447700900123',
      nearbyAlerts: false,
    });
    expect(await refusalOf(edit({ nearbyAlerts: true }))).toBe('422 invalid defaultAddress');
  });

  it('saves, mutes and removes a favourite, however often it is asked', async () => {
    const {
      vendor: { id },
      client: trader,
      session,
    } = await setUpTrader(await side.client().signIn());
    const fan = await side.client().signIn();
    await fan.call('PUT /v1/favourites/:id', { id, body: { muted: true } });
    await fan.call('PUT /v1/favourites/:id', { id, body: {} });
    expect((await fan.call('GET /v1/favourites')).favourites).toMatchObject([
      { vendor: { id }, sessions: [{ id: session.id }], muted: true, lastOrderId: null },
    ]);
    expect((await trader.call('GET /v1/trader/vendor')).followerCount).toBe(1);

    await fan.call('DELETE /v1/favourites/:id', { id });
    await fan.call('DELETE /v1/favourites/:id', { id });
    expect((await fan.call('GET /v1/favourites')).favourites).toEqual([]);
  });

  it("deletes a person, and leaves the vendor their order without the person's details", async () => {
    const stall = await setUpTrader(await side.client().signIn());
    const phone = side.client();
    await placeOrder(phone, stall);
    const { profile } = await phone.signIn();
    expect(await phone.call('GET /v1/deletion')).toEqual({
      ordersToCancel: 1,
      ordersInProgress: 0,
      vendor: null,
    });
    expect(await refusalOf(phone.call('POST /v1/deletion', { body: {} }))).toBe(
      '409 has_live_orders',
    );
    await phone.call('POST /v1/deletion', { body: { confirmed: true } });

    expect(await refusalOf(phone.call('GET /v1/profile'))).toBe('401 unauthorised');
    expect((await side.client().signIn(profile.email)).profile.id).not.toBe(profile.id);
    const { orders } = await stall.client.call('GET /v1/trader/sessions/:id/orders', {
      id: stall.session.id,
      query: {},
    });
    expect(orders).toMatchObject([{ status: 'cancelled', customerName: '', phone: '', email: '' }]);
  });
}
