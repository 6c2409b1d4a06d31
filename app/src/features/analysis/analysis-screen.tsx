import { type AnalysisView, analyse, hasFigure } from '@grade/domain/progress/analysis';
import { RECENT_RESULTS } from '@grade/domain/progress/analysis-filter';
import { allResults } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { Button } from '../../ui/button';
import { Stack, useIsWide } from '../../ui/layout';
import { EmptyState, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/tokens';
import { Comments } from './comments';
import { Figure } from './figure';
import { ResultsTable } from './results-table';
import { useWording } from './use-wording';
import { Filters, SubjectChips, ViewChoice } from './view-controls';
import { paramsOfView } from './view-params';
import { WeightedList } from './weighted-list';

export function AnalysisScreen(): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const library = useLibrary();
  const wide = useIsWide();
  const [view, setView] = useState<AnalysisView>({ kind: 'total', measure: 'percent' });
  const analysis = useMemo(() => analyse(library, view), [library, view]);
  // The graph is drawn first. The table and comments, which start below a phone's screen, follow it.
  const listed = useDeferredValue<typeof analysis | null>(analysis, null);
  const change = (part: Partial<AnalysisView>): void => setView({ ...view, ...part });

  if (allResults(library).length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState message={t('empty.results')}>
          <Button
            kind="primary"
            icon={Plus}
            label={t('empty.addResult')}
            onPress={() => navigation.navigate('ResultEditor')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const share = (
    <Button
      kind="plain"
      icon={Share}
      label={t('common:share')}
      disabled={!hasFigure(analysis)}
      onPress={() => navigation.navigate('Share', { of: 'analysis', ...paramsOfView(library, view) })}
    />
  );
  const controls = { library, analysis, onChange: change };
  const { results, matching } = analysis;

  const graph = (
    <Stack>
      <Stack style={wide && styles.oneLine}>
        <ViewChoice {...controls} />
        <Filters {...controls} />
      </Stack>
      <Figure {...controls} />
      <SubjectChips {...controls} />
      {matching > RECENT_RESULTS && (
        <Notice message={t('recent', { shown: results.length, matching })}>
          <Button
            kind="plain"
            label={t(view.everything ? 'showRecent' : 'showAll')}
            onPress={() => change({ everything: !view.everything })}
          />
        </Notice>
      )}
    </Stack>
  );
  const table =
    listed?.figure.kind === 'university' ? (
      <WeightedList progress={listed.figure.progress} />
    ) : (
      listed && <ResultsTable analysis={listed} />
    );

  return (
    <Screen wide title={t('title')} actions={share}>
      {graph}
      {table}
      {listed && <Comments results={listed.results} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.xxl },
});
