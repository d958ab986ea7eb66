// Preloaded into a server process, this changes one piece of the build as Node loads it.
import { register } from 'node:module';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) register(import.meta.url);

export async function load(url, context, next) {
  const loaded = await next(url, context);
  if (!/\/server\/dist\/[^/]+$/.test(url)) return loaded;
  const [from, to] = JSON.parse(process.env.BUILD_PATCH);
  const parts = String(loaded.source).split(from);
  if (parts.length !== 2) throw new Error(`The build has "${from}" ${parts.length - 1} times`);
  return { ...loaded, source: parts.join(to) };
}
