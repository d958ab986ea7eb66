import { fileURLToPath } from 'node:url';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: fileURLToPath(new URL('web', import.meta.url)),
  plugins: [
    rnw({ jsxImportSource: 'nativewind', babel: { plugins: ['react-native-worklets/plugin'] } }),
  ],
  css: { postcss: { plugins: [tailwind('dev/web/tailwind.config.ts')] } },
  logLevel: 'error',
  build: { emptyOutDir: true, reportCompressedSize: false },
});
