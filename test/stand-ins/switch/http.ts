import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { SwitchError } from './errors';
import type { Faults, Operation } from './faults';
import type { Processor } from './processor';
import { bankPage, googlePaySessionView, paymentView, refundView } from './views';

const ROUTES: [RegExp, Operation][] = [
  [/^POST \/payments$/, 'create'],
  [/^POST \/payments\/session_tokens$/, 'sessionTokens'],
  [/^GET \/payments\/([\w-]+)$/, 'retrieve'],
  [/^POST \/payments\/([\w-]+)\/confirm$/, 'confirm'],
  [/^POST \/payments\/([\w-]+)\/capture$/, 'capture'],
  [/^POST \/payments\/([\w-]+)\/cancel$/, 'cancel'],
  [/^POST \/refunds$/, 'refund'],
];
const BANK_ROUTE = /^(?:GET \/bank\/([\w-]+)|POST \/bank\/([\w-]+)\/(approve|fail))$/;
const CLIENT_OPERATIONS: Operation[] = ['confirm', 'sessionTokens'];

const CORS = {
  'access-control-allow-origin': '*',
  'access-control-allow-headers': '*',
  'access-control-max-age': '600',
};

const sendJson = (reply: ServerResponse, status: number, body: object) =>
  reply
    .writeHead(status, { ...CORS, 'content-type': 'application/json' })
    .end(JSON.stringify(body));

export function switchHandler(
  processor: Processor,
  faults: Faults,
  keys: { secretKey: string; publishableKey: string },
) {
  function perform(operation: Operation, id: string, body: any, origin: string) {
    switch (operation) {
      case 'create':
        return paymentView(processor.create(body), origin);
      case 'retrieve':
        return paymentView(processor.find(id), origin);
      case 'sessionTokens':
        return googlePaySessionView(processor.findForClient(id, body));
      case 'refund':
        return refundView(processor.find(id), processor.refund(body));
      default:
        return paymentView(processor[operation](id, body), origin);
    }
  }

  function serveBank([, shownId, answeredId, answer]: string[], reply: ServerResponse) {
    if (shownId) {
      const page = bankPage(processor.find(shownId));
      return reply.writeHead(200, { 'content-type': 'text/html' }).end(page);
    }
    const payment = processor.answerChallenge(answeredId!, answer === 'approve');
    const location = new URL(payment.returnUrl);
    location.searchParams.set('status', payment.status);
    location.searchParams.set('payment_intent_client_secret', payment.clientSecret);
    return reply.writeHead(302, { location: location.href }).end();
  }

  async function serve(request: IncomingMessage, reply: ServerResponse) {
    if (request.method === 'OPTIONS') return reply.writeHead(204, CORS).end();
    const call = `${request.method} ${request.url!.split('?')[0]}`;
    const bank = BANK_ROUTE.exec(call);
    if (bank) return serveBank(bank, reply);

    const [pattern, operation] = ROUTES.find(([each]) => each.test(call)) ?? [];
    if (!pattern || !operation) throw new SwitchError(404, 'IR_02', 'Unrecognized request URL');
    const key = CLIENT_OPERATIONS.includes(operation) ? keys.publishableKey : keys.secretKey;
    if (request.headers['api-key'] !== key) throw new SwitchError(401, 'IR_01', 'Invalid API key');

    const body = request.method === 'POST' ? JSON.parse(await text(request)) : {};
    const id = pattern.exec(call)![1] ?? body.payment_id;
    if (faults.strikes('fail', id, operation))
      throw new SwitchError(500, 'HE_00', 'Something went wrong');
    const result = perform(operation, id, body, `http://${request.headers.host}`);
    if (faults.strikes('timeOut', id, operation)) return faults.holdBack(() => reply.destroy());
    return sendJson(reply, 200, result);
  }

  return (request: IncomingMessage, reply: ServerResponse) =>
    void serve(request, reply).catch(cause => {
      const error =
        cause instanceof SwitchError ? cause : new SwitchError(400, 'IR_06', String(cause));
      sendJson(reply, error.status, error.body);
    });
}
