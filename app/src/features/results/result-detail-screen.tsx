import { resultTotal } from '@grade/domain/progress/result-total';
import { remove } from '@grade/domain/records/change';
import { known } from '@grade/domain/records/fields';
import { PROGRESS_STATES } from '@grade/domain/records/result';
import { allUniversities, liveRecord, type Result } from '@grade/domain/records/select';
import { converts } from '@grade/domain/scoring/standing';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { formatPlain, formatPoints } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Button, IconButton } from '../../ui/button';
import { Confirm } from '../../ui/dialog';
import { Headline } from '../../ui/headline';
import { Columns, useIsWide } from '../../ui/layout';
import { NotFound } from '../../ui/not-found';
import { useResultFacts } from '../../ui/result-line';
import type { RouteProps } from '../../ui/route';
import { Screen } from '../../ui/screen';
import { Panel } from '../../ui/section';
import { Caption, Text } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { SavedScores } from './saved-scores';
import { WeightedScores } from './weighted-scores';

export function ResultDetailScreen({ route }: RouteProps<'ResultDetail'>): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const navigation = useNavigation();
  const { write } = useWorkspace();
  const save = useSave();
  const { id } = route.params;
  const result = useLibrary((library) => liveRecord(library.result, id));
  const manyUniversities = useLibrary((library) => allUniversities(library).length > 5);
  const [asking, setAsking] = useState(false);
  if (!result) return <NotFound title={t('detail.title')} />;

  const { name, examType } = result.data;
  async function deleteResult(): Promise<void> {
    if (await save(() => write([remove('result', id)]), t('detail.deleted', { name }))) navigation.goBack();
  }

  const actions = (
    <>
      <IconButton
        label={t('common:share')}
        icon={Share}
        onPress={() => navigation.navigate('Share', { of: 'result', resultId: id })}
      />
      <Button
        kind="plain"
        icon={Pencil}
        label={t('common:edit')}
        onPress={() => navigation.navigate('ResultEditor', { id })}
      />
    </>
  );
  return (
    <Screen wide title={name} actions={actions}>
      <Columns
        longFirst={converts(examType) && manyUniversities}
        first={
          <>
            <Summary result={result} />
            {converts(examType) && <WeightedScores result={result} />}
          </>
        }
        second={
          <>
            <SavedScores result={result} />
            <Button kind="danger" label={t('detail.delete')} onPress={() => setAsking(true)} />
          </>
        }
      />
      {asking && (
        <Confirm
          destructive
          title={t('detail.deleteQuestion')}
          message={t('detail.deleteMessage', { name })}
          confirmLabel={t('common:delete')}
          onConfirm={deleteResult}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

/** The most that a small phone's title bar is sure to show. */
const TITLE_ROOM = 11;

function Summary({ result }: { readonly result: Result }): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const facts = useResultFacts();
  const wide = useIsWide();
  const total = useLibrary((library) => resultTotal(library, result));
  const { name, provider, progress, overallGrade, overallDeviation } = result.data;
  const figures = [
    total ? t('detail.percent', { percent: total.percent.toFixed(1) }) : t('noScores'),
    typeof overallDeviation === 'number' && `${t('common:deviation')} ${formatPoints(overallDeviation)}`,
    overallGrade && `${t('common:grade')} ${overallGrade}`,
  ];
  return (
    <Panel>
      {!wide && name.length > TITLE_ROOM && <Text bold>{name}</Text>}
      <Caption>
        {[facts(result.data), provider, t(`common:progress.${known(PROGRESS_STATES, progress)}`)]
          .filter(Boolean)
          .join(' · ')}
      </Caption>
      {total && <Headline value={formatPlain(total.raw)} suffix={`/ ${total.fullMarks}`} />}
      <Text>{figures.filter(Boolean).join(' · ')}</Text>
    </Panel>
  );
}
