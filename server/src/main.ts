#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { backup, resetLink, restore } from './commands/maintenance';
import { serve } from './commands/serve';
import { readSettings } from './settings';
import { VERSION } from './version';

const HELP = `Usage: grade-management [command]

Commands:
  serve                     Serve the API and the web app (the default)
  backup FILE               Write a backup; the server may keep running
  restore FILE [--replace]  Load a backup; --replace overwrites existing accounts
  reset-link EMAIL          Print a link that sets a new password, good for one use in an hour

Options:
  -h, --help                Show this text
  -v, --version             Show the version

Settings come from the environment:
  PORT, HOST                Where to listen (3000, 127.0.0.1)
  DATA_DIR                  The folder of the SQLite database (./data)
  DATABASE_URL              A PostgreSQL database to use instead
  PUBLIC_URL                The address that students open, for reset links
The others are listed in docs/operations.md.`;

/** Resolves with the text to print. */
async function run(): Promise<string> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
      replace: { type: 'boolean', default: false },
    },
  });
  if (values.help) return HELP;
  if (values.version) return VERSION;

  const [command = 'serve', operand, ...extra] = positionals;
  const settings = readSettings(process.env);
  if (command === 'serve' && operand === undefined) return serve(settings).then(() => '');
  if (operand && extra.length === 0) {
    if (command === 'backup') return backup(settings, operand);
    if (command === 'restore') return restore(settings, operand, values.replace);
    if (command === 'reset-link') return resetLink(settings, operand);
  }
  throw new Error(`Cannot run "${positionals.join(' ')}".\n\n${HELP}`);
}

try {
  const output = await run();
  if (output) console.log(output);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
