import { fileURLToPath } from 'node:url';

/** `server/data`, which lies beside both `src/` and `dist/`. */
export const DATA_DIR = fileURLToPath(new URL('../data', import.meta.url));
