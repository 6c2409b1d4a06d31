import { preferenceId } from '@grade/domain/records/ids';
import type { AnyRecord } from '@grade/domain/records/record';
import { calendarResults, manyResults } from './sample-results';
import { addDays, type SampleSource, sampleSource } from './sample-source';
import { COMMON_SUBJECTS, WRITTEN_SUBJECTS } from './sample-subjects';
import { sampleUniversities } from './sample-universities';

interface StudentYearOptions {
  readonly seed: number;
  /** YYYY-MM-DD. No result is later. */
  readonly today: string;
  /** For benchmarks: this many results over three years, in place of the school calendar's. */
  readonly results?: number;
  readonly universities?: number;
}

function sampleEvents(source: SampleSource): AnyRecord[] {
  const year = Number(source.today.slice(0, 4)) + Number(source.today.slice(5) > '01-13');
  // The common test begins on the first Saturday from 13 January.
  const commonTest = addDays(`${year}-01-13`, 6 - new Date(`${year}-01-13`).getUTCDay());
  const events = [
    { title: '共通テスト', at: `${commonTest}T09:30:00+09:00`, kind: 'commonTest' },
    { title: '国公立大学 出願締切', at: `${addDays(commonTest, 18)}T17:00:00+09:00`, kind: 'applicationDeadline' },
    { title: '二次試験（前期）', at: `${year}-02-25T09:30:00+09:00`, kind: 'secondStage' },
  ];
  return [
    ...events.map((event) => source.record('countdownEvent', source.id('event', event.kind), event)),
    source.record('preference', preferenceId('pinnedEvent'), {
      key: 'pinnedEvent',
      ids: [source.id('event', 'commonTest')],
    }),
  ];
}

/** A made-up science student's records. The same options always give the same records. */
export function studentYear({ seed, today, results, universities = 5 }: StudentYearOptions): AnyRecord[] {
  const source = sampleSource(seed, today);
  const subjects = [...COMMON_SUBJECTS, ...WRITTEN_SUBJECTS];
  return [
    ...subjects.map(({ id, data }) => source.record('subject', id, data)),
    source.record('preference', preferenceId('subjectOrder'), {
      key: 'subjectOrder',
      ids: subjects.map(({ id }) => id),
    }),
    ...sampleUniversities(source, universities),
    ...sampleEvents(source),
    ...(results === undefined ? calendarResults(source) : manyResults(source, results)),
  ];
}
