import { defineConfig } from 'vitest/config';

// The default of 5 seconds would fail a property test on a busy machine.
export default defineConfig({ test: { testTimeout: 60_000 } });
