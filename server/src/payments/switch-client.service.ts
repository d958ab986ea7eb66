import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { Agent, request } from 'undici';
import { ApiError } from '../common/api-error';
import { describeError } from '../common/describe-error';
import { Settings } from '../settings/settings';

/** Short enough that two calls fit within the app's `LIMITS.requestTimeoutMs`. */
export const SWITCH_TIMEOUT_MS = 6_000;

/** The call may still have taken effect: only reading the payment again can tell. */
export class SwitchFailure extends ApiError {
  constructor() {
    super('unavailable', "We can't reach the payment service. Please try again in a moment.");
  }
}

interface SwitchCall {
  body?: object;
  /** An error code of the switch that is an answer, given as null, and no failure. */
  tolerate?: string;
}

@Injectable()
export class SwitchClient implements OnApplicationShutdown {
  private readonly logger = new Logger('Payments');
  private readonly dispatcher = new Agent({
    connectTimeout: SWITCH_TIMEOUT_MS,
    headersTimeout: SWITCH_TIMEOUT_MS,
    bodyTimeout: SWITCH_TIMEOUT_MS,
  });

  constructor(private readonly settings: Settings) {}

  async call<T>(path: string, { body, tolerate }: SwitchCall): Promise<T | null> {
    const { url, secretKey } = this.settings.payments;
    try {
      const reply = await request(url + path, {
        dispatcher: this.dispatcher,
        method: body ? 'POST' : 'GET',
        headers: { 'api-key': secretKey, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      // Hyperswitch nests a refusal under `error`, though its API description shows it flat.
      const answer = (await reply.body.json()) as T & { error?: { code: string } };
      if (reply.statusCode === 200) return answer;
      if (tolerate && answer.error?.code === tolerate) return null;
      this.logger.warn(`${path} answered ${reply.statusCode} ${answer.error?.code}`);
    } catch (error) {
      this.logger.warn(`${path} failed: ${describeError(error)}`);
    }
    throw new SwitchFailure();
  }

  onApplicationShutdown() {
    return this.dispatcher.close();
  }
}
