import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds the browser entry once for a run, and gives the function that removes it. */
export default async function buildWeb() {
  const { build } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'trundle-web-'));
  await build({ configFile: 'dev/vite.config.mts', build: { outDir } });
  process.env.TRUNDLE_WEB_DIR = outDir;
  return () => rm(outDir, { recursive: true });
}
