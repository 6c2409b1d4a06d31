import type { Library } from '@grade/domain/records/library';
import { favourOf, trackRecord } from '@grade/domain/scoring/planning/comparison';
import { secondStageNeed } from '@grade/domain/scoring/planning/second-stage';
import type { Sheet } from '@grade/domain/scoring/sheet';
import type { Standing } from '@grade/domain/scoring/standing';
import { type ReactElement, useMemo } from 'react';
import { formatPlain, formatPoints, formatSigned } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Inline } from '../../ui/layout';
import { Caption } from '../../ui/text';

interface ComparisonFactsProps {
  readonly standing: Standing;
  readonly sheet: Sheet;
  readonly library: Library;
}

/** What the comparison adds to a university's line: percentage and favour, second-stage need, and track record. */
export function ComparisonFacts({ standing, sheet, library }: ComparisonFactsProps): ReactElement {
  const { t } = useTranslation(['universities', 'standing']);
  const { university, score } = standing;
  const record = useMemo(() => trackRecord(library, university), [library, university]);
  const favour = favourOf(standing, sheet);
  const need = secondStageNeed(library, standing);

  const needText = (): string | null => {
    switch (need.status) {
      case 'none':
        return null;
      case 'needsUpdate':
        return t('standing:needsUpdate');
      case 'commonTestOnly':
        return t(need.margin >= 0 ? 'standing:cleared' : 'standing:short', { margin: formatSigned(need.margin) });
      case 'needed':
      case 'outOfReach':
        return t(`comparison.${need.status}`, {
          points: formatPoints(need.points),
          full: formatPlain(need.fullTotal),
          percent: need.percent.toFixed(1),
        });
      default:
        return t(`comparison.${need.status}`);
    }
  };

  return (
    <>
      {score && favour !== null && (
        <Fact
          label={t('comparison.percent')}
          value={t(`comparison.${favour > 0 ? 'favoured' : favour < 0 ? 'unfavoured' : 'even'}`, {
            percent: score.percent.toFixed(1),
            favour: formatSigned(favour),
          })}
        />
      )}
      <Fact
        label={t(need.status === 'commonTestOnly' ? 'comparison.againstPassing' : 'comparison.need')}
        value={needText()}
      />
      <Fact label={t('comparison.record')} value={record.of > 0 ? t('comparison.met', record) : null} />
    </>
  );
}

function Fact({ label, value }: { readonly label: string; readonly value: string | null }): ReactElement | null {
  return value === null ? null : (
    <Inline wrap spread gap="none">
      <Caption>{`${label} `}</Caption>
      <Caption tone="ink" bold>
        {value}
      </Caption>
    </Inline>
  );
}
