import type { Route, RouteInput } from '@trundle/shared/api/routes';
import { toIso, toMs } from '@trundle/shared/londonTime';
import { buildLine } from '@trundle/shared/orderLines';
import { orderRequest, placeOrder } from '../../test/support/customer';
import {
  addSession,
  contains,
  hoursFromNow,
  itemInput,
  setUpTrader,
  vendorInput,
} from '../../test/support/trader';
import type { TestServer } from './harness';

/** Who a route serves: anybody, any device, account or trader, or one order's customer or vendor's owner. */
export type Audience = 'anybody' | 'device' | 'account' | 'trader' | 'customer' | 'owner';

type Samples = { [R in Route]: [Audience, RouteInput<R>?] };

/** A trader, a customer with an order, and a proper call to every route, in an order that succeeds. */
export async function routeSamples(server: TestServer) {
  const stall = await setUpTrader(await server.signedIn(), { vendor: { deliveryEnabled: true } });
  const { client: trader, vendor, items, pitch, session } = stall;
  const later = await addSession(trader, pitch.id, 1440, 1560);
  const menu = await trader.call('POST /v1/trader/sections', { body: { title: 'Empty' } });
  const [sectionId, emptySectionId] = menu.sections.map(({ id }) => id);
  const [taco, burrito, lemonade] = items;
  const optionId = taco.groups[0].options[0].id;

  const customer = await server.signedIn();
  const { email } = customer.profile;
  const position = { lat: pitch.lat, lng: pitch.lng };
  const address = { line1: '9 Private Mews', town: 'Manchester', postcode: 'M1 1AE', position };
  const line = buildLine(taco, [optionId], 1);
  const request = orderRequest(stall, {
    email,
    address,
    fulfilment: 'delivery',
    lines: [line],
    allergy: { allergens: ['lupin'], details: 'Carries adrenaline', consent: true },
  });
  const { id, publicRef, readyAt } = await placeOrder(customer, stall, request);
  const unwanted = await placeOrder(customer, stall);
  const { messages } = await customer.call('GET /v1/push/messages');

  const page = { cursor: '' };
  const search = {
    ...position,
    radiusKm: 5,
    q: 'taco',
    cuisine: 'mexican',
    delivers: true,
  } as const;
  const options = [{ name: 'Mayo', pricePence: 50, allergens: contains('eggs') }];
  const item = itemInput({
    sectionId,
    groups: [{ name: 'Dips', minChoices: 0, maxChoices: 1, options }],
  });
  const profile = {
    name: 'Private Name',
    phone: '07700 900456',
    defaultAddress: { ...address, line1: '2 New Road' },
  };

  // prettier-ignore
  const samples: Samples = {
    'GET /v1/ping': ['anybody'],
    'GET /v1/geocode': ['anybody', { query: { q: 'M1 1AE' } }],
    'GET /v1/vendors': ['anybody', { query: { ...search, ...page, favourites: false } }],
    'GET /v1/vendor-pins': ['anybody', { query: search }],
    'GET /v1/vendors/:id': ['anybody', { id: vendor.id }],
    'GET /v1/vendors/:id/menu': ['anybody', { id: vendor.id }],
    'GET /v1/vendors/:id/allergen-chart': ['anybody', { id: vendor.id }],
    'GET /v1/sessions/:id/slots': ['anybody', { id: session.id }],

    'POST /v1/auth/sign-in': ['device', { body: { email, code: '123456' } }],
    'POST /v1/auth/code': ['device', { body: { email: `new.${email}` } }],
    'POST /v1/order-lookup': ['device', { body: { publicRef, code: '123456' } }],
    'POST /v1/order-lookup/code': ['device', { body: { publicRef: unwanted.publicRef } }],
    'GET /v1/push/messages': ['device'],
    'POST /v1/push/receipts': ['device', { body: { ids: messages.map(message => message.id) } }],
    'PUT /v1/push/token': ['device', { body: { token: 'ab'.repeat(32) } }],
    'POST /v1/orders': ['device', { body: request }],
    'POST /v1/checkouts/:id/settle': ['device', { id: request.idempotencyKey }],
    'GET /v1/orders': ['device'],
    'GET /v1/orders/:id': ['customer', { id }],
    'POST /v1/orders/:id/confirm': ['customer', { id }],
    'POST /v1/orders/:id/cancel': ['customer', { id: unwanted.id }],

    'GET /v1/order-history': ['account', { query: page }],
    'GET /v1/profile': ['account'],
    'PATCH /v1/profile': ['account', { body: { ...profile, nearbyAlerts: false, alertRadiusKm: 2 } }],
    'PUT /v1/favourites/:id': ['account', { id: vendor.id, body: { muted: true } }],
    'GET /v1/favourites': ['account'],
    'DELETE /v1/favourites/:id': ['account', { id: vendor.id }],

    'GET /v1/trader/board': ['trader'],
    'POST /v1/trader/orders/:id/allergy-seen': ['owner', { id }],
    'POST /v1/trader/orders/:id/status': ['owner', { id, body: { to: 'accepted', reason: 'None', allergySeen: true } }],
    'POST /v1/trader/orders/:id/delay': ['owner', { id, body: { readyAt: toIso(toMs(readyAt) + 600_000) } }],
    'POST /v1/trader/orders/:id/dismiss': ['owner', { id: unwanted.id }],
    'GET /v1/trader/sessions/:id/orders': ['owner', { id: session.id, query: page }],

    'GET /v1/trader/menu': ['trader'],
    'POST /v1/trader/menu/confirm-allergens': ['trader'],
    'PUT /v1/trader/menu/order': ['trader', { body: { ids: [emptySectionId, sectionId] } }],
    'PUT /v1/trader/sections/:id/order': ['owner', { id: sectionId, body: { ids: [lemonade.id, taco.id, burrito.id] } }],
    'POST /v1/trader/sections': ['trader', { body: { title: 'Puddings' } }],
    'PUT /v1/trader/sections/:id': ['owner', { id: sectionId, body: { title: 'Food' } }],
    'DELETE /v1/trader/sections/:id': ['owner', { id: emptySectionId }],
    'POST /v1/trader/items': ['trader', { body: item }],
    'PUT /v1/trader/items/:id': ['owner', { id: burrito.id, body: { ...item, revision: burrito.revision } }],
    'PATCH /v1/trader/items/:id/stock': ['owner', { id: taco.id, body: { soldOut: false, portionsLeft: 9 } }],
    'PATCH /v1/trader/options/:id/stock': ['owner', { id: optionId, body: { soldOut: true } }],
    'DELETE /v1/trader/items/:id': ['owner', { id: lemonade.id }],

    'GET /v1/trader/sessions': ['trader', { query: { when: 'upcoming', ...page } }],
    'POST /v1/trader/sessions': ['trader', { body: { ...hoursFromNow(2880, 3000), pitchId: pitch.id, weeks: 2 } }],
    'PUT /v1/trader/sessions/:id': ['owner', { id: later.id, body: { ...hoursFromNow(1440, 1620), pitchId: pitch.id, confirmed: true } }],
    'POST /v1/trader/sessions/:id/cancel': ['owner', { id: later.id, body: { andLater: true, confirmed: true } }],
    'GET /v1/trader/pitches': ['trader'],
    'POST /v1/trader/pitches': ['trader', { body: { placeLabel: 'The Quay', postcode: 'M1 1AE', position } }],
    'DELETE /v1/trader/pitches/:id': ['trader', { id: pitch.id }],
    'PATCH /v1/trader/rush': ['trader', { body: { ordersPerSlot: 9, pauseMinutes: 5 } }],
    'GET /v1/trader/vendor': ['trader'],
    'PUT /v1/trader/vendor': ['account', { body: vendorInput({ name: 'Renamed', confirmed: true }) }],

    'GET /v1/deletion': ['device'],
    'POST /v1/auth/sign-out': ['account'],
    'POST /v1/deletion': ['device', { body: { confirmed: true } }],
  };

  const calls = Object.entries(samples).map(([route, [audience, input = {}]]) => ({
    route: route as Route,
    audience,
    input: input as { id?: string; query?: object; body?: object },
    client: route.includes('/trader/')
      ? trader
      : route === 'POST /v1/deletion'
        ? server.client()
        : customer,
  }));
  const secrets = [id, publicRef, email, address.line1, 'adrenaline', trader.profile.email];
  return { calls, customer, trader, secrets };
}
