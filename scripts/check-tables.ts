import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { runCase } from '@grade/domain/scoring/table-cases';

function refuse(message: string): never {
  console.error(`check:tables: ${message}`);
  process.exit(2);
}

function orRefuse<T>(where: string, work: () => T): T {
  try {
    return work();
  } catch (error) {
    return refuse(`${where}: ${(error as Error).message}`);
  }
}

const [file, ...extra] = process.argv.slice(2);
if (!file || extra.length > 0) refuse('usage: npm run -s check:tables -- FILE (see docs/scoring.md)');

// npm runs scripts in the project's root, and INIT_CWD is where the command was typed.
const path = resolve(process.env.INIT_CWD ?? '.', file);
const cases: unknown = orRefuse(file, () => JSON.parse(new TextDecoder().decode(readFileSync(path))));
if (!Array.isArray(cases)) refuse(`${file}: expected a JSON array of cases`);

const outcomes = cases.map((each, index) =>
  orRefuse(`${file}: case ${index + 1}${each?.name ? ` (${each.name})` : ''}`, () => runCase(each)),
);

console.log(JSON.stringify(outcomes, ['name', 'total', 'totalToFourPlaces'], 2));
for (const { name, differences } of outcomes) {
  for (const difference of differences) {
    console.error(`${name}: ${difference}`);
    process.exitCode = 1;
  }
}
