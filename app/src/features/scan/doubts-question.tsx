import type { ReviewedLine } from '@grade/domain/review/confirm-review';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { Confirm } from '../../ui/dialog';

interface DoubtsQuestionProps {
  readonly doubts: readonly ReviewedLine[];
  onConfirm(): void;
  onClose(): void;
}

/** The last chance: in the editor an unsure score looks like any other, and the photo is gone. */
export function DoubtsQuestion({ doubts, ...answers }: DoubtsQuestionProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const sentence = (key: 'unsure' | 'leftOut'): string[] => {
    const labels = doubts
      .filter(({ status }) => (status === 'uncertain') === (key === 'unsure'))
      .map(({ line }) => line.label);
    return labels.length > 0 ? [t(`doubts.${key}`, { labels: labels.join(t('common:listSeparator')) })] : [];
  };
  return (
    <Confirm
      {...answers}
      title={t('doubts.title')}
      message={[...sentence('unsure'), ...sentence('leftOut')].join('\n\n')}
      confirmLabel={t('doubts.goOn')}
    />
  );
}
