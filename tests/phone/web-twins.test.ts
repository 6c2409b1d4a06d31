import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { APP } from '../../scripts/build/paths';

// Metro tries `.web.ts` and `.ts` before `.web.tsx`, so the browser would silently get the phone's file.
test('no web twin is hidden by a phone file with a shorter extension', () => {
  const files = readdirSync(join(APP, 'src/platform'));
  const twins = files.filter((file) => file.endsWith('.web.tsx'));
  expect(twins).not.toEqual([]);
  expect(twins.filter((file) => files.includes(file.replace('.web.tsx', '.ts')))).toEqual([]);
});
