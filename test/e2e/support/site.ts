import { startBackend } from '../../support/backend';
import { freePort } from '../../support/stand-ins';

/** The built app and the real server, on an empty database. */
export async function startSite() {
  const { preview } = await import('vite');
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const web = await preview({
    configFile: false,
    build: { outDir: process.env.TRUNDLE_WEB_DIR },
    preview: { host: '127.0.0.1', port, strictPort: true },
    plugins: [
      {
        name: 'settings',
        configurePreviewServer: ({ middlewares }) =>
          void middlewares.use('/dev/settings', (_, response) =>
            response.end(JSON.stringify({ apiUrl: backend.url })),
          ),
      },
    ],
  });
  const backend = await startBackend({ corsOrigins: [url] });
  return { url, backend, stop: () => Promise.all([web.close(), backend.stop()]) };
}

export type Site = Awaited<ReturnType<typeof startSite>>;
