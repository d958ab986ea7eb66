import { FastifyAdapter } from '@nestjs/platform-fastify';
import { LIMITS } from '@trundle/shared/limits';
import { LogController, type FastifyServerOptions } from 'fastify';
import { ApiError } from '../common/api-error';
import { sendError } from '../common/error.filter';
import type { Settings } from '../settings/settings';
import { bodyFault } from './body-shape';
import { closeGracefully } from './graceful-close';
import { logRequests } from './logging';

export function createAdapter({ tls, tlsProxies, logLevel }: Settings): FastifyAdapter {
  const options: FastifyServerOptions = {
    logger: { level: logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: tlsProxies.length > 0 && tlsProxies,
    bodyLimit: LIMITS.bodyBytes,
    requestTimeout: 2 * LIMITS.requestTimeoutMs,
    // Requests that arrive on an open connection while stopping are still served.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendError(reply, error),
  };
  const adapter = new FastifyAdapter(tls ? { ...options, https: tls } : options);
  const fastify = adapter.getInstance();

  if (tlsProxies.length > 0)
    fastify.addHook('onRequest', (request, _reply, done) => {
      // Load balancers probe each instance directly.
      if (request.protocol === 'https' || request.url === '/health') done();
      else done(new ApiError('tls_required', 'Use a secure (https) connection'));
    });

  fastify.addHook('preValidation', (request, _reply, done) => done(bodyFault(request.body)));

  fastify.addHook('onSend', (_request, reply, payload, done) => {
    // Success is 200, or 204 with nothing to say, whatever the method.
    if (reply.statusCode <= 201) reply.code(payload === undefined ? 204 : 200);
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
    done(null, payload);
  });

  logRequests(fastify);
  closeGracefully(fastify);
  return adapter;
}
