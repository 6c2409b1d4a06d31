import { allUniversities, liveRecord, type Result } from '@grade/domain/records/select';
import { sheetOf } from '@grade/domain/scoring/sheet';
import { standingOf } from '@grade/domain/scoring/standing';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Breakdown } from '../../ui/breakdown';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { StandingHeadline, StandingLine } from '../../ui/standing';

/** One result through every university's table. A row opens how its total was reached. */
export function WeightedScores({ result }: { readonly result: Result }): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const library = useLibrary();
  const [openId, setOpenId] = useState<string>();
  const universities = allUniversities(library);
  const sheet = sheetOf(library, result);
  const resultId = result.id;

  if (universities.length === 0) {
    return (
      <Notice message={t('detail.noUniversities')}>
        <Button label={t('detail.addUniversity')} onPress={() => navigation.navigate('NewUniversity')} />
      </Notice>
    );
  }

  const university = liveRecord(library.university, openId);
  const opened = university && standingOf(library, university, sheet);
  const close = (): void => setOpenId(undefined);
  const simulate = (): void => {
    close();
    navigation.navigate('Simulation', { universityId: openId, resultId });
  };

  return (
    <Section
      title={t('detail.weighted')}
      action={
        <Button
          kind="plain"
          label={t('detail.compare')}
          onPress={() => navigation.navigate('Comparison', { resultId })}
        />
      }
    >
      <ShowMore items={universities} first={8}>
        {(each) => (
          <Row key={each.id} onPress={() => setOpenId(each.id)}>
            <StandingLine standing={standingOf(library, each, sheet)} library={library} />
          </Row>
        )}
      </ShowMore>
      {opened && (
        <Dialog
          title={t('detail.breakdown')}
          onClose={close}
          footer={<Button grow kind="primary" label={t('detail.simulate')} onPress={simulate} />}
        >
          <StandingHeadline standing={opened} library={library} />
          {opened.score && <Breakdown score={opened.score} library={library} />}
        </Dialog>
      )}
    </Section>
  );
}
