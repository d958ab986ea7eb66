import { createServer, type Connect } from 'vite';
import { TEST_CARDS } from '../test/stand-ins/switch';
import type { Backend } from '../test/support/backend';
import { addSampleTraders } from './samples/addSampleTraders';

export interface DevSettings {
  apiUrl: string;
  testCards: typeof TEST_CARDS;
}

function devRoutes(backend: Backend): Connect.NextHandleFunction {
  const routes: Record<string, (query: URLSearchParams) => unknown> = {
    'GET /dev/settings': (): DevSettings => ({ apiUrl: backend.url, testCards: TEST_CARDS }),
    'GET /dev/inbox': () => backend.inbox.mails.map(({ html, ...mail }) => mail),
    'PUT /dev/samples': query =>
      addSampleTraders(backend, query.get('near') ?? '').catch(error => error.message),
  };
  return async (request, response, next) => {
    const { pathname, searchParams } = new URL(`http://localhost${request.url}`);
    const answer = routes[`${request.method} ${pathname}`];
    if (!answer) return next();
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(await answer(searchParams)));
  };
}

/** Serves the app to a browser, with what the panel beside it needs. */
export async function startWebServer(backend: Backend, port: number) {
  const server = await createServer({
    configFile: 'dev/vite.config.mts',
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      warmup: { clientFiles: ['./showPhone.tsx'] },
    },
    plugins: [
      {
        name: 'dev-routes',
        configureServer: ({ middlewares }) => void middlewares.use(devRoutes(backend)),
      },
    ],
  });
  return server.listen();
}
