import type { LoggerService } from '@nestjs/common';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';

/** Logs the route's pattern, never its address: ids and query strings can identify a person. */
export function logRequests(fastify: FastifyInstance) {
  fastify.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}

// These narrate start-up, whose failure is reported in a plain sentence instead.
const START_UP = /^(NestFactory|NestApplication|InstanceLoader|Route\w+|ExceptionHandler)$/;

/** Sends Nest's logs to Fastify's logger. Nest passes the logger's name last. */
export function nestLogger(log: FastifyBaseLogger): LoggerService {
  const at =
    (level: 'debug' | 'info' | 'warn' | 'error') =>
    (message: unknown, ...rest: unknown[]) => {
      const context = String(rest.at(-1));
      log[START_UP.test(context) ? 'debug' : level]({ context }, String(message));
    };
  return { debug: at('debug'), log: at('info'), warn: at('warn'), error: at('error') };
}
