import type { Status } from '@grade/domain/scoring/verdict';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';

interface NextStepProps {
  readonly status: Status;
  readonly universityId: string;
  readonly resultId: string;
}

/** Opens the editor that can settle a total, when one can. */
export function NextStep({ status, universityId, resultId }: NextStepProps): ReactElement | null {
  const { t } = useTranslation('simulation');
  const navigation = useNavigation();
  if (status === 'reached' || status === 'short' || status === 'noTarget' || status === 'needsUpdate') return null;
  return (
    <Inline>
      {status === 'incomplete' || status === 'orderNeeded' ? (
        <Button label={t('editResult')} onPress={() => navigation.navigate('ResultEditor', { id: resultId })} />
      ) : (
        <Button
          label={t('editUniversity')}
          onPress={() => navigation.navigate('UniversityEditor', { id: universityId })}
        />
      )}
    </Inline>
  );
}
