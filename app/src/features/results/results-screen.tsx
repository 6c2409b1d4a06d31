import { resultTotal } from '@grade/domain/progress/result-total';
import { known } from '@grade/domain/records/fields';
import { EXAM_TYPES } from '@grade/domain/records/result';
import { allResults, type Result } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { ListCell } from '../../platform/list-cell';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/chips';
import { EmptyState } from '../../ui/notice';
import { ResultLine } from '../../ui/result-line';
import { Row } from '../../ui/row';
import { Screen, useScrollProps } from '../../ui/screen';
import { space } from '../../ui/tokens';

const FILTERS = ['all', ...EXAM_TYPES, 'other'] as const;
type Filter = (typeof FILTERS)[number];

const typeOf = (result: Result): Filter => known(EXAM_TYPES, result.data.examType);

export function ResultsScreen(): ReactElement {
  const { t } = useTranslation(['results', 'common']);
  const navigation = useNavigation();
  const results = useLibrary(allResults);
  const [filter, setFilter] = useState<Filter>('all');
  const present = useMemo(() => new Set(results.map(typeOf)), [results]);
  const shown = useMemo(
    () => (filter === 'all' ? results : results.filter((result) => typeOf(result) === filter)),
    [results, filter],
  );

  const options = FILTERS.filter((value) => value === 'all' || value === filter || present.has(value)).map((value) => ({
    value,
    label: value === 'all' ? t('common:all') : t(`common:examType.${value}`),
  }));
  const add = { label: t('add'), icon: Plus, onPress: () => navigation.navigate('ResultEditor') };
  const empty =
    results.length === 0 ? (
      <EmptyState sketch="scores" message={t('empty')}>
        <Button kind="primary" {...add} />
      </EmptyState>
    ) : (
      <EmptyState message={t('noMatch')}>
        <Button label={t('showAll')} onPress={() => setFilter('all')} />
      </EmptyState>
    );

  return (
    <Screen list title={t('title')} actions={results.length > 0 && <Button kind="plain" {...add} />}>
      <FlatList
        {...useScrollProps()}
        CellRendererComponent={ListCell}
        data={shown}
        keyExtractor={(result) => result.id}
        renderItem={({ item }) => <ResultRow result={item} />}
        initialNumToRender={11}
        maxToRenderPerBatch={6}
        windowSize={3}
        ListEmptyComponent={empty}
        ListHeaderComponentStyle={styles.filters}
        ListHeaderComponent={
          results.length > 0 ? (
            <Choice hideLabel label={t('filter')} options={options} value={filter} onChange={setFilter} />
          ) : null
        }
      />
    </Screen>
  );
}

const ResultRow = memo(function ResultRow({ result }: { readonly result: Result }): ReactElement {
  const navigation = useNavigation();
  const total = useLibrary((library) => resultTotal(library, result));
  return (
    <Row onPress={() => navigation.navigate('ResultDetail', { id: result.id })}>
      <ResultLine result={result.data} total={total} />
    </Row>
  );
});

const styles = StyleSheet.create({ filters: { paddingBottom: space.s } });
