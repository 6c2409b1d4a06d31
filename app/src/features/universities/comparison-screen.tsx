import { convertibleResults, favourOf, unweightedPercent } from '@grade/domain/scoring/planning/comparison';
import { sheetOf } from '@grade/domain/scoring/sheet';
import { baseResultOf, marginShare, type Standing, standings } from '@grade/domain/scoring/standing';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { ListCell } from '../../platform/list-cell';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chips';
import { Headline } from '../../ui/headline';
import { Inline, Stack, useIsWide } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { ResultSelect } from '../../ui/result-select';
import type { RouteProps } from '../../ui/route';
import { Row } from '../../ui/row';
import { Screen, useScrollProps } from '../../ui/screen';
import { Panel } from '../../ui/section';
import { StandingLine } from '../../ui/standing';
import { Caption, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { ComparisonFacts } from './comparison-facts';
import { Priority } from './university-line';

const ORDERS = ['byPriority', 'byMargin', 'byFavour'] as const;
/** Below any real margin or favour, so that unsettled totals go last. */
const UNRANKED = -1e9;

export function ComparisonScreen({ route }: RouteProps<'Comparison'>): ReactElement {
  const { t } = useTranslation(['universities', 'simulation']);
  const navigation = useNavigation();
  const library = useLibrary();
  const scrollProps = useScrollProps(true);
  const wide = useIsWide();
  const [order, setOrder] = useState<(typeof ORDERS)[number]>('byPriority');
  const result = baseResultOf(library, route.params?.resultId);

  if (!result) {
    return (
      <Screen title={t('compare')}>
        <EmptyState sketch="targets" message={t('noResult')}>
          <Button
            kind="primary"
            label={t('simulation:addResult')}
            onPress={() => navigation.navigate('ResultEditor')}
          />
        </EmptyState>
      </Screen>
    );
  }

  const sheet = sheetOf(library, result);
  const all = standings(library, sheet);
  const rankOf = (standing: Standing): number =>
    order === 'byPriority'
      ? 0
      : ((order === 'byMargin' ? marginShare(standing) : favourOf(standing, sheet)) ?? UNRANKED);
  const rows = all
    .map((standing, position) => ({ standing, position, rank: rankOf(standing) }))
    .sort((a, b) => b.rank - a.rank);
  const plain = unweightedPercent(sheet);

  const header = (
    <Stack gap="l">
      <ResultSelect
        label={t('comparison.result')}
        results={convertibleResults(library)}
        value={result.id}
        onChange={(resultId) => navigation.setParams({ resultId } as never)}
      />
      {plain !== null && (
        <Panel>
          <Text bold>{t('comparison.unweighted')}</Text>
          <Headline value={plain.toFixed(1)} suffix="%" />
          <Caption>
            {t(all.some(({ status }) => status === 'incomplete') ? 'comparison.partial' : 'comparison.explain')}
          </Caption>
        </Panel>
      )}
      <Choice
        hideLabel
        label={t('comparison.sort')}
        options={ORDERS.map((value) => ({ value, label: t(`comparison.${value}`) }))}
        value={order}
        onChange={setOrder}
      />
    </Stack>
  );

  return (
    <Screen list wide title={t('compare')}>
      <FlatList
        {...scrollProps}
        CellRendererComponent={ListCell}
        data={rows}
        keyExtractor={({ standing }) => standing.university.id}
        initialNumToRender={wide ? 7 : 4}
        maxToRenderPerBatch={4}
        windowSize={3}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState message={t('empty')}>
            <Button kind="primary" label={t('add')} onPress={() => navigation.navigate('NewUniversity')} />
          </EmptyState>
        }
        renderItem={({ item: { standing, position } }) => (
          <Row
            onPress={() =>
              navigation.navigate('Simulation', { universityId: standing.university.id, resultId: result.id })
            }
          >
            <Priority position={position} />
            <Stack gap={wide ? 'xxl' : 'xs'} grow style={wide && styles.sideBySide}>
              <Inline grow={wide}>
                <StandingLine standing={standing} library={library} />
              </Inline>
              <Stack gap="none" grow={wide}>
                <ComparisonFacts standing={standing} sheet={sheet} library={library} />
              </Stack>
            </Stack>
          </Row>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.s },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
});
