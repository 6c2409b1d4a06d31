import type { University } from '@grade/domain/records/select';
import { type TypedGoal, targetPoints, targetProblem } from '@grade/domain/records/typed-goal';
import { percentOf } from '@grade/domain/scoring/exact';
import { type ReactElement, useState } from 'react';
import { formatPlain } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { GoalDialog } from './goal-dialog';

interface TargetButtonProps {
  readonly university: University;
  readonly fullTotal: number;
}

export function TargetButton({ university, fullTotal }: TargetButtonProps): ReactElement {
  const { t } = useTranslation(['simulation', 'universities']);
  const [open, setOpen] = useState(false);
  const { targetScore } = university.data;
  const full = formatPlain(fullTotal);

  function hint(typed: TypedGoal): string {
    const points = targetPoints(typed, fullTotal);
    if (points === null) return t('outOf', { full });
    return t('targetIs', { points: formatPlain(points), full, percent: percentOf(points, fullTotal).toFixed(1) });
  }

  return (
    <>
      <Button
        kind={targetScore === null ? 'secondary' : 'plain'}
        label={t(targetScore === null ? 'enterTarget' : 'changeTarget')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <GoalDialog
          university={university}
          label={t('universities:editor.target')}
          opened={{ value: targetScore?.toString() ?? '', unit: 'points' }}
          hint={hint}
          problem={(typed) => targetProblem(typed, fullTotal)}
          change={(typed) => ({ targetScore: targetPoints(typed, fullTotal) })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
