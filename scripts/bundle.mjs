import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

// The compiler that React Native's Gradle and Xcode builds run. Its package has no command.
const system = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const hermesc = fileURLToPath(
  new URL(`hermesc/${system}/hermesc`, import.meta.resolve('hermes-compiler/package.json')),
);

const run = (command, ...args) => execFileSync(command, args, { stdio: 'inherit' });

mkdirSync('dist/bundles', { recursive: true });
for (const platform of ['ios', 'android']) {
  const out = `dist/bundles/${platform}`;
  run(
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${out}.js`,
    `--sourcemap-output=${out}.js.map`,
  );
  // As both release builds do, this puts debugging information in a map beside the bytecode.
  run(hermesc, '-O', '-output-source-map', '-w', '-emit-binary', '-out', `${out}.hbc`, `${out}.js`);
  console.log(`${out}.hbc: ${(statSync(`${out}.hbc`).size / 1e6).toFixed(2)} MB`);
}
