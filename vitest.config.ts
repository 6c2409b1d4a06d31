import { defineConfig } from 'vitest/config';

// Files ending in .test.tsx need React Native and run under Jest's iOS and Android presets instead.
export default defineConfig({
  test: {
    include: ['{domain,server,app}/src/**/*.test.ts', 'tests/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
