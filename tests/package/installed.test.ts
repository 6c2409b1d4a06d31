import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { version } from '../../package.json';
import { ROOT } from '../../scripts/build/paths';
import { client, events, signUp } from '../../server/src/testing/client';
import card from '../fixtures/report-card.json';
import { runCommand } from '../support/run-command';
import { runServer } from '../support/run-server';

// PACKAGE_SOURCE=git+file:///… proves an install from a git URL in place of the packed file.
const { PACKAGE_SOURCE } = process.env;

const home = mkdtempSync(join(tmpdir(), 'grade-package-'));
const prefix = join(home, 'prefix');
const command = join(prefix, 'bin/grade-management');
const installedFiles = () => readdirSync(join(prefix, 'lib/node_modules/grade-management'), { recursive: true });

/** A shell as an operator has it, without what `npm run` hands down about this checkout. */
async function shell(line, cwd) {
  const handedDown = Object.keys(process.env).filter((name) =>
    /^npm_(config_(local_prefix|global_prefix)|package_|lifecycle_)/.test(name),
  );
  const settings = {
    ...Object.fromEntries(handedDown.map((name) => [name, undefined])),
    npm_config_prefix: prefix,
    npm_config_prefer_offline: 'true',
    DIST_DIR: undefined,
  };
  const { code, stderr } = await runCommand('sh', ['-c', line], settings, cwd);
  expect(code, stderr).toBe(0);
}

async function serve(settings) {
  const server = await runServer(settings, command);
  onTestFinished(server.stop);
  return server;
}

beforeAll(async () => {
  const [install] = /(?<=^ {4}).*npm install .*\.tgz$/m.exec(readFileSync(join(ROOT, 'README.md'), 'utf8'));
  if (!PACKAGE_SOURCE) await shell(`npm pack --pack-destination '${home}'`, ROOT);
  await shell(PACKAGE_SOURCE ? install.replace(/\S+$/, PACKAGE_SOURCE) : install, home);
}, 900_000);
afterAll(() => rmSync(home, { recursive: true, force: true }));

test("the README's command installs neither CUDA nor the tools that build the app", () => {
  expect(installedFiles().filter((file) => /providers_cuda|node_modules\/(expo|tsx|esbuild)$/.test(file))).toEqual([]);
});

test('the command tells its version and its uses', async () => {
  expect(await runCommand(command, ['--version'], {}, home)).toEqual({ code: 0, stdout: `${version}\n`, stderr: '' });
  const { stdout } = await runCommand(command, ['--help'], {}, home);
  for (const name of ['serve', 'backup', 'restore', 'reset-link']) expect(stdout).toContain(`  ${name} `);
});

test('it serves the app, with every file that the page and its service worker name', async () => {
  const { url } = await serve();
  const text = async (path) => (await fetch(new URL(path, url), { headers: { accept: 'text/html' } })).text();
  const scripts = [...(await text('/results')).matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  const cached = [...(await text('/sw.js')).matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
  expect(scripts).not.toEqual([]);
  expect(cached).toContain('sqlite/sqlite3.wasm');
  for (const path of [...scripts, ...cached]) {
    expect((await fetch(new URL(path, url), { method: 'HEAD' })).status, path).toBe(200);
  }
});

test('it scans a card', async () => {
  const student = await signUp(await serve());
  const image = readFileSync(join(ROOT, 'tests/fixtures/report-card.jpg'), 'base64');
  const { lines } = await student.succeed('POST', '/scan', { image, subjects: card.subjects });
  const scores = (all) => all.filter(({ subject }) => subject).map(({ subject, raw }) => [subject, raw]);
  expect(scores(lines)).toEqual(scores(card.lines));
});

test('it backs up one database and restores it into another', async () => {
  const first = await serve();
  const student = await signUp(first);
  const records = events(3);
  await student.push(records);

  const elsewhere = { DATA_DIR: join(home, 'restored') };
  expect(await runCommand(command, ['backup', 'saved'], { DATA_DIR: first.dataDir }, home)).toMatchObject({ code: 0 });
  expect(await runCommand(command, ['restore', 'saved'], elsewhere, home)).toMatchObject({ code: 0 });
  expect((await client(await serve(elsewhere), student.session.accessToken).pullAll()).records).toEqual(records);
});

test('its reset link sets a new password', async () => {
  const server = await serve();
  const { email } = await signUp(server);
  const { stdout } = await runCommand(command, ['reset-link', email], { DATA_DIR: server.dataDir }, home);
  const token = new URLSearchParams(new URL(stdout).hash.slice(1)).get('token');
  await client(server).succeed('POST', '/auth/reset/confirm', { token, password: 'a newer password' });
  expect((await client(server).login(email, 'a newer password')).status).toBe(200);
});
