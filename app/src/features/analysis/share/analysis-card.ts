import { type Analysis, hasFigure } from '@grade/domain/progress/analysis';
import type { Library } from '@grade/domain/records/library';
import { defaultBaseResult } from '@grade/domain/scoring/standing';
import { formatDate } from '../../../i18n/format';
import { graphOf } from '../graph-of';
import { balanceCaptions, balanceEntries, summaryOf } from '../summary-of';
import { figureTitle, nameAndDate, universityText, type Wording } from '../wording';
import type { Card, CardSection } from './card';
import { standingsSection, verdictFigures } from './standings-section';

const MOST_ROWS = 3;

/** Says which results the picture is of, so that a filtered graph cannot pass for the whole year. */
function scopeOf({ results, filter }: Analysis, { t, names, language }: Wording): string {
  const [newest] = results;
  const [from = '', to = ''] = [results.at(-1), newest].map((result) =>
    result ? formatDate(result.data.date, language) : '',
  );
  return [
    from === to ? from : t('share.period', { from, to }),
    filter.examType && t(`common:examType.${filter.examType}`),
    filter.provider && newest && names.provider(newest),
  ]
    .filter(Boolean)
    .join(' · ');
}

function whereItStands(library: Library, wording: Wording): CardSection[] {
  const base = defaultBaseResult(library);
  if (!base) return [];
  return [
    {
      ...standingsSection(library, base, MOST_ROWS, wording),
      caption: wording.t('latest', nameAndDate(base, wording)),
    },
  ];
}

export function analysisCard(library: Library, analysis: Analysis, wording: Wording): Card | null {
  if (!hasFigure(analysis)) return null;
  const { figure, measure } = analysis;
  const card = {
    title: figureTitle(analysis, wording),
    captions: [scopeOf(analysis, wording)],
    summary: summaryOf(analysis, wording),
    graph: graphOf(analysis, wording),
  };

  if (figure.kind === 'balance' && figure.balance) {
    const entries = balanceEntries(figure.balance, measure, wording);
    return { ...card, captions: balanceCaptions(figure.balance, wording), sections: [{ entries }] };
  }
  if (figure.kind === 'university' && figure.progress) {
    const entries = figure.progress.rows.slice(0, MOST_ROWS).map(({ result, verdict }) => {
      const { name, date } = nameAndDate(result, wording);
      return { key: result.id, label: name, detail: date, ...verdictFigures(verdict, wording) };
    });
    return {
      ...card,
      title: universityText(figure.progress.university, wording),
      captions: [card.title, ...card.captions],
      sections: [{ title: wording.t('share.recent'), entries }],
    };
  }
  return { ...card, sections: whereItStands(library, wording) };
}
