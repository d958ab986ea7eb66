import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Heading } from './audit';

export interface Guard {
  name: string;
  /** Text of the built server, and what takes its place. */
  patch: [string, string];
  /** Where the audit must notice that it is gone. */
  heading: Heading;
}

export const GUARDS: Guard[] = [
  { name: "the order's row lock", patch: ['FOR NO KEY UPDATE OF o', ''], heading: 'messages' },
  {
    name: 'the release of portions',
    patch: ['if (died) await', 'if (false) await'],
    heading: 'stock',
  },
  { name: 'the reconciler', patch: ['() => this.queueDue()', 'async () => {}'], heading: 'money' },
];

export const environmentWithout = ({ patch }: Guard) => ({
  NODE_OPTIONS: `--import ${pathToFileURL(resolve('test/faults/patch-build.mjs'))}`,
  BUILD_PATCH: JSON.stringify(patch),
});
