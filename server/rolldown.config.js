import { readFileSync } from 'node:fs';
import { defineConfig } from 'rolldown';

const { dependencies } = JSON.parse(readFileSync(new URL('package.json', import.meta.url), 'utf8'));

// The shared rules are TypeScript source, so they and what they import go into the bundle.
const installed = Object.keys(dependencies).filter(name => name !== '@trundle/shared');

export default defineConfig({
  cwd: import.meta.dirname,
  input: 'src/main.ts',
  platform: 'node',
  tsconfig: 'tsconfig.json',
  external: installed.map(name => new RegExp(`^${name}(/|$)`)),
  output: { file: 'dist/main.js', codeSplitting: false, keepNames: true },
});
