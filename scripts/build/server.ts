import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT, SERVER_DIST } from './paths';
import { whenStale } from './when-stale';

export function buildServer(): Promise<void> {
  return whenStale(
    SERVER_DIST,
    ['server/src', 'domain/src', 'scripts/build', 'package.json', 'package-lock.json'],
    async () => {
      const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
      await build({
        absWorkingDir: ROOT,
        entryPoints: ['server/src/main.ts', 'server/src/scan/recognizer-process.ts'],
        entryNames: '[name]',
        outdir: SERVER_DIST,
        bundle: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        // The installed package brings these; domain and what only it needs go into the bundle.
        external: Object.keys(dependencies),
      });
    },
  );
}
