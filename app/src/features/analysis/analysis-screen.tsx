import { type AnalysisView, analyse, hasFigure } from '@grade/domain/progress/analysis';
import { RECENT_RESULTS } from '@grade/domain/progress/analysis-filter';
import { allResults } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { Button } from '../../ui/button';
import { Stack, useIsWide } from '../../ui/layout';
import { EmptyState, Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { space } from '../../ui/tokens';
import { Figure } from './figure';
import { UnderGraph } from './under-graph';
import { useWording } from './use-wording';
import { Filters, SubjectChips, ViewChoice } from './view-controls';
import { paramsOfView } from './view-params';

export function AnalysisScreen(): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const library = useLibrary();
  const wide = useIsWide();
  const [view, setView] = useState<AnalysisView>({ kind: 'total', measure: 'percent' });
  const analysis = useMemo(() => analyse(library, view), [library, view]);
  const change = (part: Partial<AnalysisView>): void => setView({ ...view, ...part });

  if (allResults(library).length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState sketch="graph" message={t('empty.results')}>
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

  return (
    <Screen wide title={t('title')} actions={share}>
      {graph}
      <UnderGraph library={library} analysis={analysis} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  oneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.xxl },
});
