const { execFileSync } = require('node:child_process');

/** Jest's global setup: compiles global.css with NativeWind's native preset, as Metro does. */
module.exports = function compileStyles() {
  process.env.NATIVE_CSS = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
};
