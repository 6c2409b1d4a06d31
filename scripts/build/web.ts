import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { runExpo } from './expo';
import { WEB_DIST } from './paths';
import { buildSqliteWorker } from './sqlite-worker';
import { filesIn, whenStale } from './when-stale';

const INPUTS = [
  'app/src',
  'app/public',
  'app/index.ts',
  'app/app.config.ts',
  'app/metro.config.js',
  'domain/src',
  'scripts/build',
  'package-lock.json',
];

async function writeServiceWorker(): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: WEB_DIST,
    globPatterns: ['**/*'],
    swDest: join(WEB_DIST, 'sw.js'),
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    dontCacheBustURLsMatching: /^_expo\/static\//,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(health|openapi\.json)/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  // A file left out of the cache would break the app only once the student is offline.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  const quality = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, quality));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

export function buildWeb(): Promise<void> {
  return whenStale(WEB_DIST, INPUTS, async () => {
    await runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIST]);
    await rm(join(WEB_DIST, 'metadata.json'), { force: true });
    await buildSqliteWorker(WEB_DIST);
    await writeServiceWorker();
    await Promise.all(
      filesIn(WEB_DIST)
        .filter((file) => !file.endsWith('.png'))
        .map(compress),
    );
  });
}
