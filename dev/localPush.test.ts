import { randomUUID } from 'node:crypto';
import { aNotifier } from '../test/screens/notifications';
import { type ApiStandIn, startApi } from '../test/stand-ins/api';
import { placeOrder } from '../test/support/customer';
import { setUpTrader } from '../test/support/trader';
import { createLocalPush, LOCAL_PUSH_MS } from './localPush';

let api: ApiStandIn;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  api = await startApi();
});

afterEach(() => api.stop());

it("emits an order's status change when its timer fires", async () => {
  const trader = await setUpTrader(await api.client().signIn());
  const deviceId = randomUUID();
  const push = createLocalPush({ apiUrl: api.url, notifier: aNotifier() });
  const firstMessage = new Promise(resolve => push.onMessage(resolve));
  await push.register(deviceId);
  const order = await placeOrder(api.client(deviceId), trader);

  jest.advanceTimersByTime(LOCAL_PUSH_MS);

  expect(await firstMessage).toMatchObject({ kind: 'order_status', target: { orderId: order.id } });
});
