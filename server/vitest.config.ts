import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.spec.ts'],
    testTimeout: 60_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 20_000 } },
    // Each worker holds a server's worth of PostgreSQL connections.
    maxWorkers: 2,
    // Each file has its own server and database, so a worker needs to import Nest and TypeORM only once.
    isolate: false,
  },
});
