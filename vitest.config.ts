import { defineConfig } from 'vitest/config';

// Files ending in .test.tsx need React Native and run under Jest's iOS and Android presets instead.
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        name: 'unit',
        include: ['{domain,server,app}/src/**/*.test.ts', 'tests/**/*.test.ts'],
        exclude: ['tests/{server,package}/**'],
      },
      { name: 'server', include: ['tests/server/*.test.ts'], globalSetup: 'tests/server/build-first.ts' },
      // Left out of `npm test`, because an install needs the registry.
      { name: 'package', include: ['tests/package/*.test.ts'] },
    ].map((test) => ({ extends: true, test })),
  },
});
