import type { Library } from '@grade/domain/records/library';
import { liveRecord, type Result, subjectsById, tableOf, type University } from '@grade/domain/records/select';
import { tidy } from '@grade/domain/scoring/exact';
import { capOf, type Gains, papersInPlay, savedGains, withGains } from '@grade/domain/scoring/planning/gains';
import { secondStageNeed, startingSheet } from '@grade/domain/scoring/planning/second-stage';
import { totalToward } from '@grade/domain/scoring/planning/simulation';
import type { TableScore } from '@grade/domain/scoring/score-table';
import { type Sheet, sheetOf } from '@grade/domain/scoring/sheet';
import { standingOf } from '@grade/domain/scoring/standing';
import type { TableRules } from '@grade/domain/scoring/table-rules';
import { isUnsettled, verdictOf } from '@grade/domain/scoring/verdict';
import { formatPlain, formatPoints } from '../../../i18n/format';
import { subjectColor } from '../../../ui/subject-color';
import type { Entry } from '../summary-of';
import { nameAndDate, type Remark, universityText, verdictRemark, type Wording } from '../wording';
import type { Card } from './card';

interface Setting {
  readonly table: TableRules;
  readonly sheet: Sheet;
  readonly target: number | null;
  /** The common test's total, in a plan for the second stage. */
  readonly carried?: TableScore | null;
  /** Every paper starts at 0, so there is no score of today to show. */
  readonly fromZero?: boolean;
}

function commonTestSetting(library: Library, university: University, base: Result): Setting | null {
  const table = tableOf(library, university.id, 'commonTest')?.data;
  return table ? { table, sheet: sheetOf(library, base), target: university.data.targetScore } : null;
}

function secondStageSetting(library: Library, university: University, base: Result, common: Result): Setting | null {
  const table = tableOf(library, university.id, 'secondStage')?.data;
  const standing = standingOf(library, university, sheetOf(library, common));
  if (!table || isUnsettled(standing)) return null;
  const need = secondStageNeed(library, standing);
  const fromZero = base === common;
  const sheet = fromZero ? startingSheet(library, table) : sheetOf(library, base);
  return { table, sheet, target: 'goal' in need ? need.goal.target : null, carried: standing.score, fromZero };
}

interface Outcome {
  readonly total: number;
  readonly fullTotal: number;
  readonly remark: Remark;
}

function outcomeOf({ table, target, carried }: Setting, sheet: Sheet, wording: Wording): Outcome | null {
  const verdict = verdictOf(table, sheet, null);
  if (!verdict.score) return null;
  const total = totalToward({ carried }, verdict.score);
  const margin = target === null || verdict.status !== 'noTarget' ? null : tidy(total - target);
  const status = margin === null ? verdict.status : margin >= 0 ? 'reached' : 'short';
  const fullTotal = tidy(verdict.score.fullTotal + (carried?.fullTotal ?? 0));
  return { total, fullTotal, remark: verdictRemark({ status, margin }, wording) };
}

function paperEntries(library: Library, { table, sheet, fromZero }: Setting, gains: Gains, wording: Wording): Entry[] {
  const { t, names, scheme } = wording;
  return papersInPlay(table, sheet).flatMap((mark): Entry[] => {
    const subject = subjectsById(library).get(mark.subjectId);
    if (!subject) return [];
    const { raw, fullMarks } = mark;
    const paper = { key: subject.id, label: names.subject(subject), color: subjectColor(subject, scheme) };
    if (raw === null) return [{ ...paper, value: t('standing:blank') }];
    const gain = Math.min(gains[subject.id] ?? 0, capOf(mark));
    const planned = { ...paper, value: `${formatPlain(raw + gain)} / ${fullMarks}` };
    const share = (raw + gain) / fullMarks;
    if (fromZero || gain === 0) return [{ ...planned, bar: { share } }];
    const remark = { text: `+${formatPlain(gain)}`, tone: 'over' } as const;
    const detail = `${t('share.now')} ${formatPlain(raw)}`;
    return [{ ...planned, bar: { share, mark: raw / fullMarks }, detail, remark }];
  });
}

/** The plan as it was last saved. `commonId` makes it one for the second stage, added to that common-test result. */
export function planCard(
  library: Library,
  university: University,
  base: Result,
  commonId: string | undefined,
  wording: Wording,
): Card | null {
  const { t } = wording;
  const common = liveRecord(library.result, commonId);
  const setting = commonId
    ? common && secondStageSetting(library, university, base, common)
    : commonTestSetting(library, university, base);
  if (!setting) return null;
  const { table, sheet, target, fromZero } = setting;
  const gains = savedGains(library, university.id, base.id);
  const [now, planned] = [sheet, withGains(sheet, gains)].map((each) => outcomeOf(setting, each, wording));
  if (!now || !planned) return null;

  const totalEntry = (key: 'now' | 'planned', { total, fullTotal, remark }: Outcome): Entry => ({
    key,
    label: t(`share.${key}`),
    value: `${formatPoints(total)} / ${formatPlain(fullTotal)}`,
    bar: { share: total / fullTotal, mark: target === null ? null : target / fullTotal },
    detail: target === null ? undefined : t('standing:target', { target: formatPlain(target) }),
    remark,
  });
  const hasPlan = fromZero || papersInPlay(table, sheet).some(({ subjectId }) => gains[subjectId]);
  const bases = [...new Set([common ?? base, base])].map((result) => t('share.base', nameAndDate(result, wording)));

  return {
    title: universityText(university, wording),
    captions: [t(common ? 'share.bothStages' : 'share.plan'), ...bases],
    summary: {
      value: formatPoints(planned.total),
      suffix: `/ ${formatPlain(planned.fullTotal)}`,
      remark: planned.remark,
      caption: t(hasPlan ? 'share.planned' : 'share.now'),
    },
    sections: [
      {
        entries: [...(fromZero ? [] : [totalEntry('now', now)]), ...(hasPlan ? [totalEntry('planned', planned)] : [])],
      },
      { title: t(hasPlan ? 'share.gains' : 'share.scores'), entries: paperEntries(library, setting, gains, wording) },
    ],
  };
}
