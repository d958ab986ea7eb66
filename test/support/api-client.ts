import { randomUUID } from 'node:crypto';
import type { Profile } from '@trundle/shared/api/account';
import { DEVICE_HEADER } from '@trundle/shared/api/common';
import type { ErrorBody } from '@trundle/shared/api/errors';
import { resolveRoute, type Reply, type Route, type RouteInput } from '@trundle/shared/api/routes';
import type { Inbox } from '../stand-ins/inbox';

export class ApiRefusal extends Error {
  readonly code: ErrorBody['code'];

  constructor(
    readonly route: Route,
    readonly status: number,
    body: ErrorBody,
  ) {
    super(body.message);
    this.code = body.code;
    Object.assign(this, body);
  }
}

export const uniqueEmail = () => `${randomUUID().slice(0, 13)}@example.com`;

/** One device talking to the API. */
export class ApiClient {
  token?: string;
  profile!: Profile;

  constructor(
    public url: string,
    private readonly inbox?: Pick<Inbox, 'codeFor'>,
    readonly deviceId: string = randomUUID(),
  ) {}

  get headers(): Record<string, string> {
    return {
      [DEVICE_HEADER]: this.deviceId,
      ...(this.token && { authorization: `Bearer ${this.token}` }),
    };
  }

  /** Any request at all. A string is sent as it is; any other body, as JSON. */
  async request(method: string, path: string, body?: unknown, headers = this.headers) {
    const response = await fetch(this.url + path, {
      method,
      headers: body === undefined ? headers : { 'content-type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text || undefined,
    };
  }

  async call<R extends Route>(route: R, input?: RouteInput<R>): Promise<Reply<R>> {
    const given: { id?: string; query?: object; body?: object } = input ?? {};
    const { method, path } = resolveRoute(route, given);
    const { status, body } = await this.request(method, path, given.body);
    if (status >= 300) throw new ApiRefusal(route, status, body);
    return body;
  }

  async signIn(email = uniqueEmail()): Promise<this> {
    await this.call('POST /v1/auth/code', { body: { email } });
    const code = await this.inbox!.codeFor(email);
    return Object.assign(this, await this.call('POST /v1/auth/sign-in', { body: { email, code } }));
  }

  async signOut() {
    await this.call('POST /v1/auth/sign-out');
    this.token = undefined;
  }
}
