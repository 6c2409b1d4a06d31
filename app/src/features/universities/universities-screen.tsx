import { putPreference } from '@grade/domain/records/change';
import { allUniversities, type University } from '@grade/domain/records/select';
import { blankSheet, sheetOf } from '@grade/domain/scoring/sheet';
import { defaultBaseResult, standingOf } from '@grade/domain/scoring/standing';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { Button, IconButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { ReorderButtons } from '../../ui/reorder-buttons';
import { Row } from '../../ui/row';
import { Screen, useScrollProps } from '../../ui/screen';
import { StandingLine, universityTitle } from '../../ui/standing';
import { Caption } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { Priority, UnscoredLine } from './university-line';
import { UniversityMenu } from './university-menu';

export function UniversitiesScreen(): ReactElement {
  const { t } = useTranslation(['universities', 'common']);
  const language = useLanguage();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const library = useLibrary();
  const save = useSave();
  const scrollProps = useScrollProps();
  const [reordering, setReordering] = useState(false);
  const [menuFor, setMenuFor] = useState<University>();

  const universities = allUniversities(library);
  const ids = universities.map(({ id }) => id);
  const base = defaultBaseResult(library);
  const sheet = base ? sheetOf(library, base) : blankSheet(library);
  const add = (
    <Button
      grow={ids.length > 0}
      kind="primary"
      icon={Plus}
      label={t('add')}
      onPress={() => navigation.navigate('NewUniversity')}
    />
  );

  if (universities.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState message={t('empty')}>{add}</EmptyState>
      </Screen>
    );
  }

  const reorder = (order: readonly string[]): void =>
    void save(() => workspace.write([putPreference('universityOrder', order)]));

  const row = ({ item, index }: { readonly item: University; readonly index: number }): ReactElement => {
    const name = universityTitle(item.data);
    const standing = standingOf(library, item, sheet);
    const controls = reordering ? (
      <ReorderButtons name={name} ids={ids} index={index} onReorder={reorder} />
    ) : (
      <IconButton label={t('actionsFor', { name })} icon={Ellipsis} onPress={() => setMenuFor(item)} />
    );
    return (
      <Row
        controls={controls}
        onPress={reordering ? undefined : () => navigation.navigate('UniversityEditor', { id: item.id })}
      >
        <Priority position={index} />
        {base && !reordering ? (
          <StandingLine standing={standing} library={library} />
        ) : (
          <UnscoredLine standing={standing} />
        )}
      </Row>
    );
  };

  const header = base ? (
    <Stack>
      <Inline wrap>
        <Button grow label={t('simulate')} onPress={() => navigation.navigate('Simulation')} />
        <Button grow label={t('compare')} onPress={() => navigation.navigate('Comparison')} />
      </Inline>
      <Caption>{t('basedOn', { name: base.data.name, date: formatDate(base.data.date, language) })}</Caption>
    </Stack>
  ) : (
    <Caption>{t('noResult')}</Caption>
  );
  const reorderToggle = (reordering || ids.length > 1) && (
    <Button
      kind="plain"
      label={t(reordering ? 'common:done' : 'common:reorder')}
      onPress={() => setReordering(!reordering)}
    />
  );

  return (
    <Screen list title={t('title')} actions={reorderToggle} footer={add}>
      <FlatList {...scrollProps} data={universities} renderItem={row} ListHeaderComponent={header} windowSize={7} />
      {menuFor && <UniversityMenu university={menuFor} onClose={() => setMenuFor(undefined)} />}
    </Screen>
  );
}
