import { meaningOfLabel } from '@grade/domain/catalog/match-label';
import { median } from '../statistics';
import { FOREIGN } from '../text/header-words';
import { isText, namesLine, type Token } from '../text/token';
import { assignRoles } from './assign-roles';
import { findTables } from './find-tables';
import { type Entry, FIELDS, gatherEntries, nameOf } from './gather-entries';
import { isReportCard } from './is-report-card';
import { listCells } from './list-cells';
import { weighDeviations } from './weigh-deviations';

interface Part {
  readonly entries: readonly Entry[];
  /** How many of its subjects have a score. */
  readonly scored: number;
  /** Whether a header or a unit vouches for any of them. */
  readonly vouched: boolean;
  readonly aside: boolean;
  /** The n of a caption 第n回. */
  readonly round?: number;
}

/** Finds this exam's subjects and totals among all the tables of a page. */
export function findEntries(tokens: readonly Token[]): Entry[] {
  const labels = tokens.filter(isText).filter(namesLine);
  const parts = findTables(tokens).flatMap((table): Part[] => {
    const cells = listCells(table, labels);
    const titles = table.above.filter(
      (text) => text.box.left < (table.columns[0]?.left ?? 0) && !cells.some(({ heads }) => heads.includes(text)),
    );
    const [scope = 0] = titles.flatMap(({ text, header }) =>
      /成績|結果/.test(text) && header.distance < FOREIGN ? [header.distance] : [],
    );
    const facts = weighDeviations(assignRoles(cells));
    const entries = gatherEntries(facts.map((fact) => ({ ...fact, distance: fact.distance + scope })));
    const subjects = entries.filter(({ label }) => label.subject);
    // A caption such as 前回 can also be one header of the main table, and then it is about its own columns only.
    const rights = entries.map(({ box }) => box.right);
    const end = table.rows.some(({ head }) => head?.subject) ? median(rights) : Math.max(...rights);
    const captions = table.above.filter((text) => {
      if (text.box.left > end) return false;
      const headed = cells.filter(({ heads, figure }) => figure && heads.includes(text)).length;
      return (
        headed === 0 ||
        text.header.distance === 0 ||
        !cells.some(
          ({ heads }) =>
            !heads.includes(text) && heads.some(({ header }) => header.roles[0] === 'raw' || header.distance < 0),
        )
      );
    });
    const current = facts.some(({ heads, roles }) => roles[0] === 'raw' && heads.some(({ text }) => text === '今回'));
    const rounds = captions.flatMap(({ header, text }) => (text.includes('回') ? (header.sitting ?? []) : []));
    return subjects.length === 0
      ? []
      : [
          {
            entries,
            scored: subjects.filter(({ sources }) => sources.raw?.figure).length,
            vouched: subjects.some(({ sources }) => sources.raw?.figure && !sources.raw.doubt),
            aside:
              captions.some(({ header, text }) => header.aside && !(current && /推移|履歴/.test(text))) ||
              titles.some(({ text }) => text.length > 4 && /換算|傾斜|目標/.test(text)),
            round: rounds.length > 0 ? Math.max(...rounds) : undefined,
          },
        ];
  });
  const entries = combine(parts.sort(mainFirst));
  return isReportCard(entries, tokens) ? entries : [];
}

const weightOf = ({ scored, vouched }: Part): number => scored * (vouched ? 2 : 1);

function mainFirst(a: Part, b: Part): number {
  const later = a.round !== undefined && b.round !== undefined ? b.round - a.round : 0;
  return (
    Number(b.scored > 0) - Number(a.scored > 0) ||
    Number(a.aside) - Number(b.aside) ||
    later ||
    weightOf(b) - weightOf(a)
  );
}

const meaningOf = ({ label }: Entry): string => meaningOfLabel(nameOf(label));

/** Adds to the main table the tables that carry it on, with more subjects or with more values for the same ones. */
function combine([main, ...others]: readonly Part[]): Entry[] {
  if (!main) return [];
  let entries = main.entries.map((entry) => (main.aside && others.length > 0 ? doubted(entry) : entry));
  for (const part of others) {
    if ((part.aside && !main.aside) || (part.round ?? main.round ?? 0) < (main.round ?? 0)) continue;
    const twinOf = (entry: Entry): Entry | undefined =>
      part.entries.find((other) => meaningOf(other) === meaningOf(entry));
    const clashes = entries.filter((entry) => {
      const [own, other] = [entry, twinOf(entry)].map((each) =>
        each?.sources.raw?.doubt ? undefined : /^\d+/.exec(each?.sources.raw?.figure?.text ?? '')?.[0],
      );
      return entry.label.subject && own !== undefined && other !== undefined && own !== other;
    });
    if (clashes.length > 0) {
      const rival = part.round === main.round && part.scored >= main.scored;
      if (rival) entries = entries.map((entry) => (clashes.includes(entry) ? doubted(entry) : entry));
      continue;
    }
    const known = new Set(entries.map(meaningOf));
    const added = part.entries.filter((entry) => !known.has(meaningOf(entry)));
    // A table that mostly repeats the subjects is about something else, and the rest are names misread in one of them.
    const carriesOn = added.length >= part.entries.length / 2;
    entries = [...entries.map((entry) => filledFrom(entry, twinOf(entry))), ...(carriesOn ? added : [])];
  }
  const order = (entry: Entry): number =>
    [main, ...others].findIndex((part) => part.entries.some(({ label }) => label === entry.label));
  const startOf = (entry: Entry): number => {
    const box = [main, ...others][order(entry)]?.entries[0]?.box;
    return box ? box.top + box.left / 10 : 0;
  };
  return entries.sort((a, b) => startOf(a) - startOf(b));
}

function doubted(entry: Entry): Entry {
  const { raw } = entry.sources;
  return { ...entry, sources: { ...entry.sources, raw: raw && { ...raw, doubt: 'contested' } } };
}

function filledFrom(entry: Entry, twin: Entry | undefined): Entry {
  const sources = { ...entry.sources };
  for (const field of FIELDS) {
    const [own, other] = [sources[field], twin?.sources[field]];
    // The school's deviation values and the nation's may each have a table.
    const nearer = own && other?.figure && field === 'deviation' && other.distance < own.distance - 0.5;
    if (!other?.doubt && (!own || nearer)) sources[field] = other;
  }
  return { ...entry, sources };
}
