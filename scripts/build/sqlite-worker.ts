import { copyFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { build } from 'esbuild';
import { APP } from './paths';

/** Writes the web's database worker, and the WebAssembly that it loads from beside itself, under `site`. */
export async function buildSqliteWorker(site: string): Promise<void> {
  await build({
    entryPoints: [join(APP, 'src/platform/sqlite-worker.ts')],
    outfile: join(site, 'sqlite/worker.js'),
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
  });
  const wasm = createRequire(`${APP}/`).resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
  copyFileSync(wasm, join(site, 'sqlite/sqlite3.wasm'));
}
