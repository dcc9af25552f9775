import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    include: ['test/**/*.test.ts'],
    exclude: ['test/native/**'],
    setupFiles: ['test/support/setup.ts'],
    // The default leaves one core idle, which halves the speed of a 2-core machine.
    maxWorkers: '100%',
    // Each test opens its own database and mocks no module, so files can share their imports.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
