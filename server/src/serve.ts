import { createApp } from './create-app';
import type { Settings } from './settings/settings';
import { SetupError } from './settings/setup-error';

/** Serves until a signal stops it. A failure that the operator can mend is told in a plain sentence. */
export async function serve(loadSettings: () => Settings) {
  try {
    const settings = loadSettings();
    const app = await createApp(settings);
    app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
    await app.listen(settings.port, settings.host).catch((error: NodeJS.ErrnoException) => {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new SetupError(`Port ${settings.port} is taken: stop what is using it, or set PORT.`);
    });
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
