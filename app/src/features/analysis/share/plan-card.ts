import type { Library } from '@grade/domain/records/library';
import { type Result, subjectsById, tableOf, type University } from '@grade/domain/records/select';
import { tidy } from '@grade/domain/scoring/exact';
import { capOf, papersInPlay, savedGains } from '@grade/domain/scoring/planning/gains';
import { secondStageNeed } from '@grade/domain/scoring/planning/second-stage';
import { type Goal, simulate } from '@grade/domain/scoring/planning/simulation';
import { sheetOf } from '@grade/domain/scoring/sheet';
import { defaultBaseResult, standingOf } from '@grade/domain/scoring/standing';
import { formatPlain, formatPoints } from '../../../i18n/format';
import { subjectColor } from '../../../ui/subject-color';
import type { Entry } from '../summary-of';
import { nameAndDate, type Remark, universityText, verdictRemark, type Wording } from '../wording';
import type { Card } from './card';

function goalOf(library: Library, university: University, stage: string | undefined): Goal | null {
  if (stage === 'secondStage') {
    const commonTest = defaultBaseResult(library);
    const need = commonTest && secondStageNeed(library, standingOf(library, university, sheetOf(library, commonTest)));
    return need && 'goal' in need ? need.goal : null;
  }
  const table = tableOf(library, university.id, 'commonTest')?.data;
  const target = university.data.targetScore;
  return table && target !== null ? { table, target } : null;
}

export function planCard(
  library: Library,
  university: University,
  base: Result,
  stage: string | undefined,
  wording: Wording,
): Card | null {
  const { t, names, scheme } = wording;
  const goal = goalOf(library, university, stage);
  const sheet = sheetOf(library, base);
  const gains = savedGains(library, university.id, base.id);
  const now = goal && simulate(goal, sheet);
  const planned = goal && simulate(goal, sheet, gains);
  if (!goal || !now || !planned) return null;

  const fullTotal = tidy(now.score.fullTotal + (goal.carried?.fullTotal ?? 0));
  const remarkOn = ({ score, margin }: typeof now): Remark => {
    const settled = margin >= 0 ? 'reached' : 'short';
    const status = !score.requirementMet ? 'requirementNotMet' : score.complete ? settled : 'incomplete';
    return verdictRemark({ status, margin }, wording);
  };
  const totalEntry = (key: 'now' | 'planned', outcome: typeof now): Entry => ({
    key,
    label: t(`share.${key}`),
    value: `${formatPoints(outcome.total)} / ${formatPlain(fullTotal)}`,
    bar: { share: outcome.total / fullTotal, mark: goal.target / fullTotal },
    detail: t('standing:target', { target: formatPlain(goal.target) }),
    remark: remarkOn(outcome),
  });

  const papers = papersInPlay(goal.table, sheet).flatMap((mark): Entry[] => {
    const subject = subjectsById(library).get(mark.subjectId);
    if (!subject) return [];
    const { raw, fullMarks } = mark;
    const paper = { key: subject.id, label: names.subject(subject), color: subjectColor(subject, scheme) };
    if (raw === null) return [{ ...paper, value: t('standing:blank') }];
    const gain = Math.min(gains[subject.id] ?? 0, capOf(mark));
    return [
      {
        ...paper,
        value: `${formatPlain(raw + gain)} / ${fullMarks}`,
        bar: { share: (raw + gain) / fullMarks, mark: gain ? raw / fullMarks : null },
        detail: gain ? `${t('share.now')} ${formatPlain(raw)}` : undefined,
        remark: gain ? { text: `+${formatPlain(gain)}`, tone: 'over' } : undefined,
      },
    ];
  });

  const hasPlan = papers.some(({ remark }) => remark);
  return {
    title: universityText(university, wording),
    captions: [
      t(goal.carried === undefined ? 'share.plan' : 'share.bothStages'),
      t('share.base', nameAndDate(base, wording)),
    ],
    summary: {
      value: formatPoints(planned.total),
      suffix: `/ ${formatPlain(fullTotal)}`,
      remark: remarkOn(planned),
      caption: t(hasPlan ? 'share.planned' : 'share.now'),
    },
    sections: [
      { entries: [totalEntry('now', now), ...(hasPlan ? [totalEntry('planned', planned)] : [])] },
      { title: t(hasPlan ? 'share.gains' : 'share.scores'), entries: papers },
    ],
  };
}
