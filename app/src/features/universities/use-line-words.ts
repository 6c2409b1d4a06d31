import type { Option } from '@grade/domain/catalog/options';
import { problemMessage } from '@grade/domain/records/form-fields';
import {
  adjustsByOutsideTest,
  categoryOfLine,
  englishPairOf,
  type Line,
  type Method,
  subjectsOfLine,
} from '@grade/domain/scoring/form/line';
import { type LinePick, picksOf } from '@grade/domain/scoring/form/line-picks';
import type { LineProblems } from '@grade/domain/scoring/form/line-problems';
import type { SubjectGuide } from '@grade/domain/scoring/subject-guide';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';

export interface LineWords {
  title(line: Line): string;
  /** The line's rules in a sentence. Empty for one plain subject. */
  summary(line: Line): string;
  rule(method: Method, count: number): string;
  pick(pick: LinePick): string;
  problem(problem: LineProblems[keyof LineProblems]): string | undefined;
}

export function useLineWords(guide: SubjectGuide): LineWords {
  const { t } = useTranslation(['universities', 'common']);
  const language = useLanguage();
  const nameOf = (id: string): string => guide.of(id).name[language];

  const sum = (option: Option, line?: Line): string => {
    const names = Object.keys(option).map(nameOf).join(' + ');
    if (line && option === englishPairOf(line.options)) return `${names} (${line.reading} : ${line.listening})`;
    const perMark = new Set(Object.entries(option).map(([id, weight]) => (weight / guide.of(id).fullMarks).toFixed(9)));
    return perMark.size > 1 ? `${names} (${Object.values(option).join(' : ')})` : names;
  };
  const rule: LineWords['rule'] = (method, count) =>
    method === 'best' ? t('line.best', { count }) : t(`line.${method}`);
  const pick = ({ set, options }: LinePick, line?: Line): string =>
    set ? t(`line.${set}`) : options.map((option) => sum(option, line)).join(' / ');

  const papers = (line: Line): string => {
    if (line.method === 'together') return subjectsOfLine(line).length > 1 ? sum(line.options[0] ?? {}, line) : '';
    const names = picksOf(line, guide, false).flatMap((each) => (each.checked ? [pick(each, line)] : []));
    return t('line.choice', { rule: rule(line.method, line.count), names: names.join(t('common:listSeparator')) });
  };
  const adjustment = (line: Line): string => {
    if (!adjustsByOutsideTest(line, guide)) return line.adjusting ? t('line.withBase') : '';
    return line.adjusting
      ? t('line.withOutsideTest')
      : line.base || line.factor || line.atLeast
        ? t('line.outsideTestOff')
        : '';
  };

  return {
    title(line) {
      const [first, ...rest] = subjectsOfLine(line);
      if (first && rest.length === 0) return nameOf(first);
      const category = categoryOfLine(line, guide);
      return category && category !== 'other' ? t(`common:category.${category}`) : t('line.elective');
    },
    summary: (line) => [papers(line), adjustment(line)].filter(Boolean).join(' · '),
    rule,
    pick: (each) => pick(each),
    problem: (problem) => (typeof problem === 'string' ? t(`rule.${problem}`) : problem && problemMessage(problem)),
  };
}
