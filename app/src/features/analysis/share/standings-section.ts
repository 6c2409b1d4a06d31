import type { Library } from '@grade/domain/records/library';
import { allUniversities, type Result } from '@grade/domain/records/select';
import { sheetOf } from '@grade/domain/scoring/sheet';
import { standingOf } from '@grade/domain/scoring/standing';
import type { Verdict } from '@grade/domain/scoring/verdict';
import { formatPlain, formatPoints } from '../../../i18n/format';
import type { Entry } from '../summary-of';
import { universityText, verdictRemark, type Wording } from '../wording';
import type { CardSection } from './card';

export function verdictFigures(verdict: Verdict, wording: Wording): Pick<Entry, 'value' | 'bar' | 'remark'> {
  const { score, target } = verdict;
  const remark = verdictRemark(verdict, wording);
  if (!score) return { value: '—', remark };
  const bar = { share: score.total / score.fullTotal, mark: target === null ? null : target / score.fullTotal };
  return { value: `${formatPoints(score.total)} / ${formatPlain(score.fullTotal)}`, bar, remark };
}

/** The first `most` choices, scored on one result. */
export function standingsSection(library: Library, result: Result, most: number, wording: Wording): CardSection {
  const { t } = wording;
  const universities = allUniversities(library);
  const entries = universities.slice(0, most).map((university): Entry => {
    const standing = standingOf(library, university, sheetOf(library, result));
    return {
      key: university.id,
      label: universityText(university, wording),
      detail: standing.target === null ? undefined : t('standing:target', { target: formatPlain(standing.target) }),
      ...verdictFigures(standing, wording),
    };
  });
  const left = universities.length - most;
  return { title: t('share.universities'), entries, more: left > 0 ? t('share.more', { left }) : undefined };
}
