import * as z from 'zod/mini';
import { type Option, optionOf } from '../../catalog/options';
import { PAPERS } from '../../catalog/papers';
import type { Heading, Tables } from '../../catalog/presets';
import { SECOND_STAGE_PAPERS } from '../../catalog/second-stage-papers';
import { derivedId, paperSubjectId } from '../../records/ids';
import type { Library } from '../../records/library';
import { tableOf, type University } from '../../records/select';
import { subjectSchema } from '../../records/subject';
import { type Slot, STAGES, universitySchema } from '../../records/university';
import type { NewSubject } from '../subject-guide';
import { guideOf } from '../subject-name';
import { rulesSchema, subjectIdsOf, unknownRules } from '../table-rules';
import { CODE_MAX, type CodeProblem, packCode, unpackCode } from './table-code';

/** What travels: whose tables they are and their rules. No score, target, note or account, and no id of the sender's. */
export interface SharedTable {
  readonly heading: Heading;
  readonly tables: Tables;
  /** The subjects that the sender typed, which no catalog names. */
  readonly typedSubjects: readonly NewSubject[];
}

// Subjects travel as numbers. These positions are part of the format: add papers only at the end of each list.
const LISTED = new Map([
  ...PAPERS.map((paper, at) => [at, paperSubjectId(paper.id)] as const),
  ...Object.values(SECOND_STAGE_PAPERS).map((paper, at) => [70 + at, paper.subjectId] as const),
]);
const FIRST_TYPED = 100;

const maybeNumber = z.nullable(z.number());
const optionWire = z.union([z.int(), z.array(z.tuple([z.int(), z.number()]))]);
const slotWire = z.tuple([
  z.number(),
  z.array(optionWire),
  z.optional(z.literal([0, 1])),
  z.optional(z.tuple([maybeNumber, maybeNumber, maybeNumber])),
]);
const tableWire = z.nullable(z.tuple([z.array(slotWire), maybeNumber]));
const wireSchema = z.tuple([
  z.tuple([z.string(), z.string(), z.string(), maybeNumber]),
  z.tuple([tableWire, tableWire, tableWire]),
  z.array(z.tuple([z.string(), z.string(), z.number(), z.boolean()])),
]);
const headingSchema = z.pick(universitySchema, { name: true, faculty: true, route: true, admissionYear: true });

/** The code for a university's tables, or why there can be none. */
export function shareTables(
  library: Library,
  university: University,
): { readonly code: string } | 'newer' | 'tooLarge' {
  const guide = guideOf(library);
  const tables = STAGES.map((stage) => tableOf(library, university.id, stage)?.data);
  if (tables.some((table) => table && unknownRules(table).length > 0)) return 'newer';

  const numbers = new Map([...LISTED].map(([number, id]) => [id, number]));
  const typed = subjectIdsOf(tables.flatMap((table) => table?.slots ?? []))
    .map(guide.of)
    .filter(({ key }) => !numbers.has(key));
  for (const [at, { key }] of typed.entries()) numbers.set(key, FIRST_TYPED + at);

  const packOption = (option: Option) => {
    const terms = Object.entries(option).map(([id, weight]) => [numbers.get(guide.of(id).key), weight]);
    return terms.length === 1 ? terms[0]?.[0] : terms;
  };
  const packSlot = ({ points, options, firstAnswered, adjust }: Slot) => [
    points,
    options.map(packOption),
    ...(firstAnswered || adjust ? [firstAnswered ? 1 : 0] : []),
    ...(adjust ? [[adjust.atLeast, adjust.base, adjust.factor]] : []),
  ];

  const { name, faculty, route, admissionYear } = university.data;
  const code = packCode([
    [name, faculty ?? '', route ?? '', admissionYear],
    tables.map((table) => table && [table.slots.map(packSlot), table.rescaleTo]),
    typed.map((facts) => [facts.name.ja, facts.category, facts.fullMarks, facts.secondStage]),
  ]);
  return code.length > CODE_MAX ? 'tooLarge' : { code };
}

/** Reads a link or a pasted message. It only reads: nothing is stored until the student saves. */
export function readSharedTable(text: string): SharedTable | CodeProblem {
  const unpacked = unpackCode(text);
  if (typeof unpacked === 'string') return unpacked;
  const wire = wireSchema.safeParse(unpacked.payload);
  if (!wire.success) return 'damaged';
  const [[name, faculty, route, admissionYear], packedTables, typed] = wire.data;

  const typedSubjects = typed.map(([name, category, fullMarks, secondStage], at) => ({
    id: derivedId('subject', 'shared', name, String(secondStage), String(at)),
    data: { name, category, fullMarks, secondStage, archived: false },
  }));
  let problem: CodeProblem | undefined;
  const idOf = (number: number): string => {
    const id = LISTED.get(number) ?? typedSubjects[number - FIRST_TYPED]?.id;
    if (!id) problem = number >= 0 && number < FIRST_TYPED ? 'newer' : 'damaged';
    return id ?? '';
  };
  const unpackSlot = ([points, options, first, adjust]: z.infer<typeof slotWire>): Slot => ({
    points,
    options: options.map((option) =>
      typeof option === 'number' ? { [idOf(option)]: 1 } : optionOf(option.map(([id, weight]) => [idOf(id), weight])),
    ),
    ...(first === 1 && { firstAnswered: true }),
    ...(adjust && { adjust: { atLeast: adjust[0], base: adjust[1], factor: adjust[2] } }),
  });

  const heading = { name, faculty, route, admissionYear };
  const tables = STAGES.flatMap((stage, at) => {
    const packed = packedTables[at];
    return packed ? [[stage, { slots: packed[0].map(unpackSlot), rescaleTo: packed[1] }] as const] : [];
  });
  const valid =
    headingSchema.safeParse(heading).success &&
    tables.every(([, table]) => rulesSchema.safeParse(table).success) &&
    typedSubjects.every(({ data }) => subjectSchema.safeParse(data).success);
  return problem ?? (valid ? { heading, tables: Object.fromEntries(tables), typedSubjects } : 'damaged');
}
