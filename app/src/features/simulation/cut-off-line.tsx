import type { Standing } from '@grade/domain/scoring/standing';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { Caption } from '../../ui/text';
import { totalText, VerdictText } from '../../ui/verdict';

export function CutOffLine({ standing: { cutOff } }: { readonly standing: Standing }): ReactElement | null {
  const { t } = useTranslation('standing');
  return (
    cutOff && (
      <Caption>
        {`${t('cutOff')} ${totalText(cutOff)}  `}
        {cutOff.status !== 'noTarget' && <VerdictText cutOff verdict={cutOff} size="caption" />}
      </Caption>
    )
  );
}
