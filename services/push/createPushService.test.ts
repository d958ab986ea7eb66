import { aMessage, aNotifier, moveApp, settle } from '../../test/screens/notifications';
import { createPushService } from './createPushService';

function setUp(permission = 'granted', waiting = []) {
  jest.useFakeTimers().clearAllMocks();
  moveApp('active');
  const [receipts, feeds, heard] = [[], [], []];
  global.fetch = jest.fn(async (_, { body, headers }) => {
    if (!body) return { ok: true, status: 200, json: async () => ({ messages: waiting }) };
    receipts.push(`${headers['x-device-id']}:${JSON.parse(body).ids}`);
    return { ok: true, status: 204 };
  });
  const notifier = aNotifier(permission);
  const feed = (_, receive) => {
    feeds.push({ receive, stop: jest.fn() });
    return feeds.at(-1).stop;
  };
  const push = createPushService({ apiUrl: 'https://api.example.com', notifier, feed });
  push.onMessage(message => heard.push(message.id));
  const arrive = id => feeds.at(-1).receive(aMessage(id));
  return { push, notifier, receipts, feeds, heard, arrive };
}

it('shows and announces a repeated message once, but answers each with a receipt', async () => {
  const { push, notifier, receipts, heard, arrive } = setUp();
  await push.register('phone');
  await Promise.all([arrive('a'), arrive('a')]);
  expect(notifier.show.mock.calls).toEqual([[aMessage('a')]]);
  expect(heard).toEqual(['a']);
  expect(receipts).toEqual(['phone:a', 'phone:a']);
});

it.each([
  ['granted', 'background', true],
  ['denied', 'active', true],
  ['denied', 'background', false],
  ['undetermined', 'background', false],
])('with permission %s and the app %s, taken is %s', async (permission, state, taken) => {
  const { push, notifier, receipts, heard, arrive } = setUp(permission);
  await push.register('phone');
  moveApp(state);
  await arrive('a');
  expect(heard).toEqual(['a']);
  expect(notifier.show).toHaveBeenCalledTimes(permission === 'granted' ? 1 : 0);
  expect(receipts).toEqual(taken ? ['phone:a'] : []);
});

it('takes a message that the system would not show only once the app is opened', async () => {
  const { push, notifier, receipts, feeds, heard, arrive } = setUp();
  notifier.show.mockRejectedValue(new Error('The channel is off'));
  await push.register('phone');
  moveApp('background');
  await arrive('a');
  expect(receipts).toEqual([]);

  moveApp('active');
  expect(feeds).toHaveLength(2);
  await arrive('a');
  expect(receipts).toEqual(['phone:a']);
  expect(heard).toEqual(['a']);
});

it("leaves nothing of the last person's when the device id changes", async () => {
  const { push, notifier, receipts, feeds, heard, arrive } = setUp();
  await push.register('first');
  expect(notifier.clear).not.toHaveBeenCalled();

  arrive('on its way');
  await push.register('second');
  await feeds[0].receive(aMessage('late'));
  await settle();
  expect(feeds[0].stop).toHaveBeenCalled();
  expect(notifier.clear).toHaveBeenCalledTimes(1);
  expect(notifier.show).not.toHaveBeenCalled();
  expect(heard).not.toContain('late');
  expect(receipts).toEqual([]);
});

it('catches up with the app closed, in order and without opening a stream', async () => {
  const { push, notifier, receipts, feeds } = setUp('granted', [aMessage('a'), aMessage('b')]);
  moveApp('background');
  await push.catchUp('phone');
  push.reconnect();
  expect(notifier.show).toHaveBeenCalledTimes(2);
  expect(receipts).toEqual(['phone:a', 'phone:b']);
  expect(feeds).toEqual([]);
});
