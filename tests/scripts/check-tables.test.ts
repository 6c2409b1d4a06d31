import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../scripts/build/paths';
import { runCommand } from '../support/run-command';

const quarter = {
  name: 'quarter',
  table: { slots: [{ points: 25, options: [{ math1A: 1 }] }] },
  sheet: { scores: { math1A: 29 } },
};
const TOTALS = [{ name: 'quarter', total: '7.3', totalToFourPlaces: '7.2500' }];

/** As npm runs it, from a folder other than the project's. */
function check(text) {
  const folder = mkdtempSync(join(tmpdir(), 'grade-tables-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, 'cases.json'), text);
  const args = ['--import', 'tsx', 'scripts/check-tables.ts', 'cases.json'];
  return runCommand(process.execPath, args, { INIT_CWD: folder }, ROOT);
}

test.each([
  ['7.3', 0, ''],
  ['7.2', 1, 'quarter: total is 7.3, but the case states 7.2\n'],
])('prints the totals of a file that states %s, and exits with %i', async (total, code, stderr) => {
  const run = await check(`\uFEFF${JSON.stringify([{ ...quarter, total }])}`);
  expect({ ...run, stdout: JSON.parse(run.stdout) }).toEqual({ code, stdout: TOTALS, stderr });
});

test('a file that cannot be scored prints no total, names the case, and exits with 2', async () => {
  const run = await check(JSON.stringify([quarter, { ...quarter, sheet: { scores: { maths: 1 } } }]));
  expect(run).toEqual({
    code: 2,
    stdout: '',
    stderr: expect.stringContaining('case 2 (quarter): unknown paper "maths"'),
  });
});
