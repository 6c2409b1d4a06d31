import { type Change, put, remove } from '@grade/domain/records/change';
import { derivedId, paperSubjectId, scoreId } from '@grade/domain/records/ids';
import type { SimulatedDevice } from './simulated-device';
import type { World } from './world';

export const PAPERS = ['english', 'math', 'physics'];

/** Text that no other edit writes, so that the oracle can tell every version from every other. */
const mark = (world: World) => `v${world.story.length}`;
const newId = (world: World) => derivedId('simulated', mark(world));

const subject = (world: World, paper: string) =>
  put('subject', paperSubjectId(paper), {
    name: mark(world),
    category: 'other',
    fullMarks: 100,
    archived: false,
    paper,
  });

const result = (world: World, id: string) =>
  put('result', id, {
    name: mark(world),
    examType: 'choiceMock',
    date: '2026-11-03',
    progress: 'official',
    source: 'manual',
  });

function score(world: World, resultId: string, paper: string) {
  const subjectId = paperSubjectId(paper);
  const data = { resultId, subjectId, raw: world.below(101), fullMarks: 100, comment: mark(world) };
  return put('score', scoreId(resultId, subjectId), data);
}

export async function setUpSubjects(world: World, device: SimulatedDevice) {
  world.note('set-up', device.name);
  await device.save(PAPERS.map((paper) => subject(world, paper)));
}

/** One thing that a student might do. Device A runs a newer app, with a field and a type that the others lack. */
export async function edit(world: World, device: SimulatedDevice) {
  const shown = device.allShown();
  if (!shown.some(({ type }) => type === 'subject')) return setUpSubjects(world, device);

  // Few targets, so that devices often edit the same one.
  const results = shown.filter(({ type }) => type === 'result').sort((a, b) => a.id.localeCompare(b.id));
  const target = world.pick(results.slice(0, 2));
  const paper = world.pick(PAPERS)!;
  const dice = world.below(100);
  const does = (event: string, ...changes: Change[]) => {
    world.note(event, device.name);
    return device.save(changes);
  };

  if (!target || dice < 10) {
    const id = newId(world);
    return does('add', result(world, id), ...PAPERS.map((each) => score(world, id, each)));
  }
  if (dice < 20) return does('edit', subject(world, paper));
  if (dice < 35 && !target.deleted) return does('delete', remove('result', target.id));
  if (dice < 50 || target.deleted) return does('edit', result(world, target.id));
  if (dice < 75 && device.name === 'A') {
    const { data } = result(world, target.id) as Extract<Change, { kind: 'put' }>;
    return does(
      'newer app',
      { kind: 'put', type: 'result', id: target.id, data: { ...data, mood: mark(world) } },
      { kind: 'put', type: 'studyLog', id: newId(world), data: { minutes: 30, note: mark(world) } },
    );
  }
  if (dice < 97) return does('edit', score(world, target.id, paper));

  const id = `no-uuid-${mark(world)}`;
  world.ledger.invalid.add(`studyLog/${id}`);
  return does('invalid record', { kind: 'put', type: 'studyLog', id, data: {} }, score(world, target.id, paper));
}
