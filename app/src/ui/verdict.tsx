import type { Library } from '@grade/domain/records/library';
import type { SlotScore } from '@grade/domain/scoring/breakdown';
import { subjectName } from '@grade/domain/scoring/subject-name';
import type { Verdict } from '@grade/domain/scoring/verdict';
import type { ReactElement } from 'react';
import { formatPlain, formatPoints, formatSigned } from '../i18n/format';
import { useLanguage } from '../i18n/language';
import { useTranslation } from '../i18n/use-translation';
import { Caption, Text, type TextProps, type Tone } from './text';

const TONES: Partial<Record<Verdict['status'], Tone>> = { reached: 'over', short: 'under' };

/** "174.3 / 225", or a dash where there is no total. */
export const totalText = ({ score }: Verdict): string =>
  score ? `${formatPoints(score.total)} / ${formatPlain(score.fullTotal)}` : '—';

interface VerdictTextProps extends TextProps {
  readonly verdict: Verdict;
  /** The line is a cut-off, which is cleared and not reached. */
  readonly cutOff?: boolean;
}

/** The margin with its sign and a word, or the reason why there is none. */
export function VerdictText({ verdict, cutOff, ...text }: VerdictTextProps): ReactElement {
  const { t } = useTranslation('standing');
  const { status, margin } = verdict;
  const tone = TONES[status];
  return (
    <Text bold={Boolean(tone)} tone={tone ?? 'pencil'} {...text}>
      {t(cutOff && status === 'reached' ? 'cleared' : status, { margin: formatSigned(margin ?? 0) })}
    </Text>
  );
}

export interface SubjectNames {
  list(subjectIds: readonly string[]): string;
  /** What would fill a part of the table: "物理", or "one of 物理, 化学". */
  candidates(slot: SlotScore): string;
}

export function useSubjectNames(library: Library): SubjectNames {
  const { t } = useTranslation(['standing', 'common']);
  const language = useLanguage();
  const list = (ids: readonly string[]): string =>
    ids.map((id) => subjectName(library, id, language)).join(t('common:listSeparator'));
  return {
    list,
    candidates: ({ candidates, papers }) =>
      candidates.length > Math.max(1, papers.length) ? t('oneOf', { names: list(candidates) }) : list(candidates),
  };
}

/** Names what keeps a total from being final. Nothing for a final one. */
export function VerdictReason({
  verdict,
  library,
}: {
  readonly verdict: Verdict;
  readonly library: Library;
}): ReactElement | null {
  const { t } = useTranslation('standing');
  const names = useSubjectNames(library);
  switch (verdict.status) {
    case 'incomplete':
      return (
        <Caption>
          {t('missing', { names: names.list(verdict.score.missing), points: formatPlain(verdict.score.pointsOpen) })}
        </Caption>
      );
    case 'requirementNotMet': {
      const unmet = verdict.score.slots.filter((slot) => !slot.requirementMet).map(names.candidates);
      return <Caption>{t('unmet', { names: [...new Set(unmet)].join(' / ') })}</Caption>;
    }
    case 'orderNeeded':
      return <Caption>{t('lowerCounted')}</Caption>;
    default:
      return null;
  }
}
