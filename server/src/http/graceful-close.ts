import { LIMITS } from '@trundle/shared/limits';
import type { FastifyInstance } from 'fastify';

/** Lets requests in flight finish, without then waiting for their clients to hang up. */
export function closeGracefully(fastify: FastifyInstance) {
  let isClosing = false;

  fastify.addHook('preClose', done => {
    isClosing = true;
    setTimeout(() => fastify.server.closeAllConnections(), LIMITS.requestTimeoutMs).unref();
    done();
  });

  fastify.addHook('onSend', (_request, reply, payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done(null, payload);
  });
}
