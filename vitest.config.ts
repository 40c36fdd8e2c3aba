import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': join(import.meta.dirname, 'mobile') } },
  ssr: { resolve: { conditions: ['source', 'node'] } },
  test: {
    include: ['{domain,server,mobile,dev,test}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
