import { resultTotal } from '@grade/domain/progress/result-total';
import { allResults, allSubjects, allUniversities } from '@grade/domain/records/select';
import { defaultBaseResult } from '@grade/domain/scoring/standing';
import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement, ReactNode } from 'react';
import { useSession } from '../../data/use-accounts';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { useIsOnline } from '../../platform/network';
import { Button } from '../../ui/button';
import { Columns, Stack } from '../../ui/layout';
import { EmptyState, Notice, Waiting } from '../../ui/notice';
import { ResultLine } from '../../ui/result-line';
import { Row, TextRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { BestAndWorst, FirstChoice } from './home-standings';

export function HomeScreen({ countdown }: { readonly countdown: ReactNode }): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const library = useLibrary();
  const online = useIsOnline();
  const { firstPullDone } = useSession();

  // Half of a first pull would show totals that lack their scores.
  if (!firstPullDone) {
    return (
      <Screen title={t('title')}>
        <Waiting message={t(online ? 'fetching' : 'fetchingOffline')} />
      </Screen>
    );
  }

  const [latest] = allResults(library);
  const base = defaultBaseResult(library);
  const hasSubjects = allSubjects(library).length > 0;
  const hasUniversities = allUniversities(library).length > 0;

  const footer = hasSubjects && (
    <>
      <Button
        grow
        kind="primary"
        icon={Plus}
        label={t('addResult')}
        onPress={() => navigation.navigate('ResultEditor')}
      />
      <Button grow icon={ScanLine} label={t('scan')} onPress={() => navigation.navigate('Scan')} />
    </>
  );
  const first = (
    <>
      <Stack gap="none">
        {countdown}
        {hasSubjects && !hasUniversities && (
          <TextRow
            icon={GraduationCap}
            tone="accent"
            title={t('addUniversity')}
            detail={t('noUniversities')}
            onPress={() => navigation.navigate('NewUniversity')}
          />
        )}
      </Stack>
      {base && <FirstChoice result={base} />}
      {!latest && (
        <EmptyState sketch="scores" message={t(hasSubjects ? 'emptyWithSubjects' : 'empty')}>
          {!hasSubjects && (
            <Button kind="primary" label={t('setUpSubjects')} onPress={() => navigation.navigate('Subjects')} />
          )}
        </EmptyState>
      )}
    </>
  );
  const second = (
    <>
      {latest && (
        <Section title={t('latest')}>
          <Row onPress={() => navigation.navigate('ResultDetail', { id: latest.id })}>
            <ResultLine result={latest.data} total={resultTotal(library, latest)} />
          </Row>
        </Section>
      )}
      {base && <BestAndWorst result={base} />}
      {latest && hasUniversities && !base && <Notice message={t('noBase')} />}
    </>
  );

  return (
    <Screen wide title={t('title')} footer={footer}>
      <Columns first={first} second={second} />
    </Screen>
  );
}
