import { PUSH_PING_MS } from '@trundle/shared/api/push';
import { aMessage } from '../../test/screens/notifications';
import { readStream } from './stream';

let requests;

/** Just enough of XMLHttpRequest for the real react-native-sse to run on. */
class Request {
  static LOADING = 3;
  static DONE = 4;
  headers = {};
  responseText = '';
  open = (_, url) => (this.url = url);
  setRequestHeader = (name, value) => (this.headers[name.toLowerCase()] = value);
  send = () => requests.push(this);
  abort = () => (this.aborted = true);
  write(text, status = 200) {
    Object.assign(this, { status, readyState: 3, responseText: this.responseText + text });
    this.onreadystatechange();
  }
  lose() {
    Object.assign(this, { status: 0, readyState: 4 });
    this.onreadystatechange();
    this.onerror();
  }
}

const PING = 'event: ping\ndata: 1\n\n';
const receive = jest.fn();
const pass = ms => jest.advanceTimersByTime(ms + 1);
let stop;

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  requests = [];
  global.XMLHttpRequest = Request;
  stop = readStream({ apiUrl: 'https://api.example.com', deviceId: 'device' }, receive);
  pass(0);
});
afterEach(() => stop());

it('reads a message that arrives in pieces, as the device alone', () => {
  const event = `id: a\ndata: ${JSON.stringify(aMessage('a'))}\n\n`;
  requests[0].write(PING + event.slice(0, 30));
  requests[0].write(event.slice(30));
  expect(receive.mock.calls).toEqual([[aMessage('a')]]);
  expect(requests[0].url).toBe('https://api.example.com/v1/push/stream');
  expect(requests[0].headers['x-device-id']).toBe('device');
  expect(requests[0].headers).not.toHaveProperty('authorization');
});

it.each([
  ['a network error', request => request.lose()],
  ['a refusal', request => request.write('{}', 503)],
  ['a server that is shutting down', request => request.write('event: error\ndata: closing\n\n')],
])('reconnects after %s, without taking messages by Last-Event-ID', (_, end) => {
  requests[0].write(`id: a\ndata: ${JSON.stringify(aMessage('a'))}\n\n`);
  end(requests[0]);
  pass(1_000);
  expect(requests.map(request => request.aborted)).toEqual([true, undefined]);
  expect(requests[1].headers).not.toHaveProperty('last-event-id');
});

it('waits longer after each failure, up to a limit, and starts afresh once connected', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  function waitAfterFailure() {
    const [from, count] = [Date.now(), requests.length];
    requests.at(-1).lose();
    while (requests.length === count) jest.advanceTimersToNextTimer();
    return Math.round((Date.now() - from) / 1000);
  }
  const waits = Array.from({ length: 6 }, waitAfterFailure);
  requests.at(-1).write(PING);
  waits.push(waitAfterFailure());
  jest.mocked(Math.random).mockRestore();
  expect(waits).toEqual([1, 2, 4, 8, 15, 15, 1]);
});

it('replaces a connection that has missed two pings', () => {
  requests[0].write(PING);
  pass(2 * PUSH_PING_MS);
  expect(requests).toHaveLength(1);
  pass(PUSH_PING_MS);
  expect(requests.map(request => request.aborted)).toEqual([true, undefined]);
});

it('recycles a healthy connection every ten minutes', () => {
  for (let ms = 0; ms < 25 * 60_000; ms += PUSH_PING_MS) {
    requests.at(-1).write(PING);
    pass(PUSH_PING_MS);
  }
  expect(requests.map(request => request.aborted)).toEqual([true, true, undefined]);
});

it('stays stopped', () => {
  requests[0].lose();
  stop();
  pass(3_600_000);
  expect(requests).toHaveLength(1);
});
