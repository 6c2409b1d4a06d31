import { examTypeOf } from '@grade/domain/progress/analysis-filter';
import { isMarked, resultTotal } from '@grade/domain/progress/result-total';
import { isOneSubject } from '@grade/domain/progress/series';
import { known } from '@grade/domain/records/fields';
import type { Library } from '@grade/domain/records/library';
import { PROGRESS_STATES, type ScoreData } from '@grade/domain/records/result';
import { allSubjects, type Result, type Subject, scoresOf } from '@grade/domain/records/select';
import { converts } from '@grade/domain/scoring/standing';
import { formatDate, formatPlain, formatPoints } from '../../../i18n/format';
import { subjectColor } from '../../../ui/subject-color';
import type { Entry } from '../summary-of';
import { valueText, type Wording } from '../wording';
import type { Card } from './card';
import { standingsSection } from './standings-section';

const MOST_UNIVERSITIES = 5;
const joined = (parts: readonly (string | false)[]): string => parts.filter(Boolean).join(' · ');

function ranking(
  deviation: number | null | undefined,
  typed: string | null | undefined,
  { t, names }: Wording,
): string {
  const grade = names.grade(typed);
  return joined([
    typeof deviation === 'number' && `${t('common:deviation')} ${formatPoints(deviation)}`,
    grade && `${t('common:grade')} ${grade}`,
  ]);
}

function scoreEntry(subject: Subject, score: ScoreData, wording: Wording): Entry {
  const { t, names, scheme } = wording;
  const figures = isMarked(score)
    ? { value: `${formatPlain(score.raw)} / ${score.fullMarks}`, bar: { share: score.raw / score.fullMarks } }
    : { value: score.notSat ? t('common:notSat') : '—' };
  return {
    key: subject.id,
    label: names.subject(subject),
    color: subjectColor(subject, scheme),
    detail: ranking(score.deviation, score.grade, wording),
    comment: names.comment(score.comment),
    ...figures,
  };
}

export function resultCard(library: Library, result: Result, wording: Wording): Card {
  const { t, names, language } = wording;
  const { date, examType, progress, overallDeviation, overallGrade } = result.data;
  const total = resultTotal(library, result);
  const overall = ranking(overallDeviation, overallGrade, wording);
  const title = names.result(result);
  const type = t(`common:examType.${examTypeOf(result)}`);
  const entries = allSubjects(library).flatMap((subject) => {
    const score = scoresOf(library, result.id).get(subject.id);
    return score ? [scoreEntry(subject, score.data, wording)] : [];
  });
  const weighs = converts(examType) && !(examType === 'pastPaper' && isOneSubject(library, result));

  return {
    title,
    captions: [
      joined([
        formatDate(date, language),
        type !== title && type,
        names.provider(result),
        t(`common:progress.${known(PROGRESS_STATES, progress)}`),
      ]),
      total ? '' : overall,
    ],
    summary: total && {
      value: formatPlain(total.raw),
      suffix: `/ ${total.fullMarks}`,
      remark: { text: valueText(total.percent, 'percent') },
      caption: overall,
    },
    sections: [
      { title: t('share.scores'), entries },
      ...(weighs ? [standingsSection(library, result, MOST_UNIVERSITIES, wording)] : []),
    ],
  };
}
