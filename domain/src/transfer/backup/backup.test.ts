import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivedId } from '../../records/ids';
import { type AnyRecord, RECORD_TYPES } from '../../records/record';
import { recordsOf } from '../testing/import-text';
import { backupText, readBackup } from './backup-file';
import { planRestore, restoreChanges } from './plan-restore';

const FILE = readFileSync(new URL('../fixtures/backup-version-1.json', import.meta.url), 'utf8');
const { records, exportedAt } = readBackup(FILE);
const first = (type: string) => records.find((record) => record.type === type)!;
const changed = (target: AnyRecord, change: Partial<AnyRecord>) =>
  records.map((record) => (record === target ? { ...record, ...change } : record));
const backupOf = (stored: readonly AnyRecord[]) => readBackup(backupText(stored, exportedAt));
const contents = (list: readonly AnyRecord[]) => new Map(list.map(({ type, id, data }) => [`${type} ${id}`, data]));

test('a version 1 file opens, with a record of every type', () => {
  expect(new Set(records.map(({ type }) => type))).toEqual(new Set(RECORD_TYPES));
  expect(first('university').data).toMatchObject({ name: '京都大学', targetScore: 190 });
});

test('backup then restore gives equal records, unknown fields and types included', () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.string({ unit: 'binary' }), (value, note) => {
      const extra = JSON.parse(JSON.stringify(value));
      const result = first('result');
      const stored = [
        ...changed(result, { data: { ...result.data, extra } }),
        { ...result, type: 'studyLog', id: derivedId('studyLog'), data: { note, extra } },
      ];
      const restored = recordsOf(restoreChanges(planRestore(backupOf(stored), []), new Set()));
      expect(contents(restored)).toEqual(contents(stored));
      expect(planRestore(backupOf(stored), restored)).toEqual({ added: [], differing: [] });
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('what was deleted is left out with its children, but a subject still in use is kept as archived', () => {
  const types = backupOf(changed(first('result'), { deleted: true })).records.map(({ type }) => type);
  expect(types.filter((type) => ['result', 'score', 'plan'].includes(type))).toEqual([]);
  expect(backupOf(changed(first('subject'), { deleted: true })).records[0]).toMatchObject({
    deleted: false,
    data: { archived: true },
  });
});

test('a deleted result comes back without a question', () => {
  const plan = planRestore({ records, exportedAt }, changed(first('result'), { deleted: true }));
  expect(plan.added.map(({ head }) => head.type)).toEqual(['result', 'university']);
  expect(plan.differing).toEqual([]);
});

test('a live record that differs is replaced only when the student says so', () => {
  const score = first('score');
  const plan = planRestore({ records, exportedAt }, changed(score, { data: { ...score.data, raw: 1 } }));
  expect(plan).toMatchObject({ added: [], differing: [{ head: { type: 'result' } }] });
  expect(restoreChanges(plan, new Set())).toEqual([]);
  expect(restoreChanges(plan, new Set([plan.differing[0]!.key]))).toMatchObject([{ id: score.id, data: score.data }]);
});

test.each([
  ['notBackup', '試験名,日付'],
  ['notBackup', '{"records": []}'],
  ['newerBackup', FILE.replace('"version":1', '"version":2')],
  ['damagedBackup', FILE.slice(0, -200)],
  ['damagedBackup', FILE.replace(/"raw":\d+/, '"raw":999')],
  ['damagedBackup', FILE.replace(first('result').id, 'x')],
  ['damagedBackup', JSON.stringify({ ...JSON.parse(FILE), records: [...records, first('score')] })],
])('refuses a file as %s (%#)', (code, text) => expect(() => readBackup(text)).toThrow(code));
