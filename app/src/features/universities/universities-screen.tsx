import { putPreference } from '@grade/domain/records/change';
import { allUniversities, type University } from '@grade/domain/records/select';
import { blankSheet, sheetOf } from '@grade/domain/scoring/sheet';
import { defaultBaseResult, standingOf } from '@grade/domain/scoring/standing';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { ListCell } from '../../platform/list-cell';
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
  const base = defaultBaseResult(library);
  const add = (
    <Button
      grow={universities.length > 0}
      kind="primary"
      icon={Plus}
      label={t('add')}
      onPress={() => navigation.navigate('NewUniversity')}
    />
  );

  if (universities.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState sketch="targets" message={t('empty')}>
          {add}
        </EmptyState>
      </Screen>
    );
  }

  const reorder = (order: readonly string[]): void =>
    void save(() => workspace.write([putPreference('universityOrder', order)]));

  const row = ({ item, index }: { readonly item: University; readonly index: number }): ReactElement => (
    <UniversityRow university={item} index={index} onReorder={reordering ? reorder : undefined} onMenu={setMenuFor} />
  );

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
  const reorderToggle = (reordering || universities.length > 1) && (
    <Button
      kind="plain"
      label={t(reordering ? 'common:done' : 'common:reorder')}
      onPress={() => setReordering(!reordering)}
    />
  );

  return (
    <Screen list title={t('title')} actions={reorderToggle} footer={add}>
      <FlatList
        {...scrollProps}
        CellRendererComponent={ListCell}
        data={universities}
        renderItem={row}
        ListHeaderComponent={header}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={3}
      />
      {menuFor && <UniversityMenu university={menuFor} onClose={() => setMenuFor(undefined)} />}
    </Screen>
  );
}

interface UniversityRowProps {
  readonly university: University;
  readonly index: number;
  /** Given while the list is being reordered. */
  readonly onReorder: ((order: readonly string[]) => void) | undefined;
  readonly onMenu: (university: University) => void;
}

const UniversityRow = memo(function UniversityRow(props: UniversityRowProps): ReactElement {
  const { university, index, onReorder, onMenu } = props;
  const { t } = useTranslation('universities');
  const navigation = useNavigation();
  const universities = useLibrary(allUniversities);
  const name = universityTitle(university.data);
  const controls = onReorder ? (
    <ReorderButtons name={name} ids={universities.map(({ id }) => id)} index={index} onReorder={onReorder} />
  ) : (
    <IconButton label={t('actionsFor', { name })} icon={Ellipsis} onPress={() => onMenu(university)} />
  );
  return (
    <Row
      controls={controls}
      onPress={onReorder ? undefined : () => navigation.navigate('UniversityEditor', { id: university.id })}
    >
      <Priority position={index} />
      <RowStanding university={university} brief={Boolean(onReorder)} />
    </Row>
  );
});

/** The only part of a row that a new score redraws. */
function RowStanding({
  university,
  brief,
}: {
  readonly university: University;
  readonly brief: boolean;
}): ReactElement {
  const library = useLibrary();
  const base = defaultBaseResult(library);
  const standing = standingOf(library, university, base ? sheetOf(library, base) : blankSheet(library));
  return base && !brief ? <StandingLine standing={standing} library={library} /> : <UnscoredLine standing={standing} />;
}
