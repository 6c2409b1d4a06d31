import { allUniversities, type Result } from '@grade/domain/records/select';
import { sheetOf } from '@grade/domain/scoring/sheet';
import { bestAndWorst, type Standing, standingOf, standings } from '@grade/domain/scoring/standing';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Panel, Section } from '../../ui/section';
import { StandingHeadline, StandingLine } from '../../ui/standing';
import { Caption } from '../../ui/text';

export function FirstChoice({ result }: { readonly result: Result }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const library = useLibrary();
  const [university] = allUniversities(library);
  if (!university) return null;

  const standing = standingOf(library, university, sheetOf(library, result));
  const unfinished = standing.status === 'incomplete' || standing.status === 'orderNeeded';
  return (
    <Panel>
      <Caption>{t('firstChoice', { result: result.data.name })}</Caption>
      <StandingHeadline standing={standing} library={library} />
      {unfinished ? (
        <Button label={t('enterRest')} onPress={() => navigation.navigate('ResultEditor', { id: result.id })} />
      ) : (
        <Button
          label={t(standing.status === 'reached' ? 'simulateReached' : 'simulate')}
          onPress={() => navigation.navigate('Simulation', { universityId: university.id })}
        />
      )}
    </Panel>
  );
}

export function BestAndWorst({ result }: { readonly result: Result }): ReactElement | null {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const library = useLibrary();
  const all = standings(library, sheetOf(library, result));
  const ranked = bestAndWorst(all);
  // The first choice is already the headline.
  if (!ranked || (ranked.best === all[0] && ranked.worst === all[0])) return null;

  const { best, worst } = ranked;
  const row = (label: string, standing: Standing): ReactElement => (
    <Row onPress={() => navigation.navigate('Simulation', { universityId: standing.university.id })}>
      <StandingLine label={label} standing={standing} library={library} />
    </Row>
  );
  return (
    <Section
      title={t('margins')}
      action={<Button kind="plain" label={t('compare')} onPress={() => navigation.navigate('Comparison')} />}
    >
      {row(t(best.status === 'reached' ? 'best' : 'bestShort'), best)}
      {worst !== best && row(t(worst.status === 'reached' ? 'worstReached' : 'worst'), worst)}
    </Section>
  );
}
