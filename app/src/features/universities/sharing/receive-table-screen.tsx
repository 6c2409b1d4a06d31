import { derivedId } from '@grade/domain/records/ids';
import type { Library } from '@grade/domain/records/library';
import { openForm, type UniversityForm, withOutsideTestsOff } from '@grade/domain/scoring/form/university-form';
import { type Matches, matchSubjects, withMatches } from '@grade/domain/scoring/sharing/match-subjects';
import { readSharedTable, type SharedTable } from '@grade/domain/scoring/sharing/shared-table';
import { guideOf } from '@grade/domain/scoring/subject-name';
import { getLinkingURL } from 'expo-linking';
import { type ReactElement, useMemo, useState } from 'react';
import { useLibrary } from '../../../data/use-workspace';
import { useLanguage } from '../../../i18n/language';
import { useTranslation } from '../../../i18n/use-translation';
import { Button } from '../../../ui/button';
import { TextField } from '../../../ui/input';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Select } from '../../../ui/select';
import { UniversityEditor } from '../editor/university-editor';
import { TablePreview } from './table-preview';

export const RECEIVE_PATH = 'universities/receive';

function formOf(library: Library, shared: SharedTable): UniversityForm {
  const start = { data: shared.heading, tables: shared.tables, newSubjects: shared.typedSubjects };
  return withOutsideTestsOff(library, openForm(library, start));
}

/** Shows a classmate's table, and then opens it in the editor. Nothing is stored before the editor's Save. */
export function ReceiveTableScreen(): ReactElement {
  const { t } = useTranslation('universities');
  const language = useLanguage();
  const library = useLibrary();
  const [text, setText] = useState(() => getLinkingURL()?.split(`${RECEIVE_PATH}#`)[1] ?? '');
  const [chosen, setChosen] = useState<Matches>({});
  const [editing, setEditing] = useState(false);

  const read = useMemo(() => (text.trim() ? readSharedTable(text) : undefined), [text]);
  const shared = typeof read === 'object' ? read : undefined;
  const guide = guideOf(library);
  const matches = { ...(shared && matchSubjects(shared, guide)), ...chosen };
  const matched = shared && withMatches(shared, matches);

  if (matched && editing) {
    return (
      <UniversityEditor
        draftKey={`university:new:${derivedId('sharedTable', JSON.stringify(matched))}`}
        open={(latest) => formOf(latest, matched)}
        notice={t('receive.check')}
        onBack={() => setEditing(false)}
      />
    );
  }

  const paste = (typed: string): void => {
    setText(typed);
    setChosen({});
  };
  const optionsFor = (id: string, secondStage: boolean) => {
    const own = guide.offered.filter((facts) => facts.secondStage === secondStage).map((facts) => facts.key);
    const keys = [...new Set([...own, matches[id] ?? id])].filter((key) => key !== id);
    return [
      { value: id, label: t('receive.asNew') },
      ...keys.map((key) => ({ value: key, label: guide.of(key).name[language] })),
    ];
  };

  return (
    <Screen
      title={t('receive.title')}
      footer={matched && <Button grow kind="primary" label={t('receive.use')} onPress={() => setEditing(true)} />}
    >
      <TextField
        autoFocus={text === ''}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        label={t('receive.paste')}
        hint={shared ? undefined : t('receive.pasteHint')}
        error={typeof read === 'string' ? t(`receive.${read}`) : undefined}
        value={text}
        onChangeText={paste}
      />
      {matched && <TablePreview form={formOf(library, matched)} />}
      {shared && shared.typedSubjects.length > 0 && (
        <Section padded title={t('receive.match')}>
          {shared.typedSubjects.map(({ id, data }) => (
            <Select
              key={id}
              label={t('receive.matchFor', { name: data.name })}
              options={optionsFor(id, Boolean(data.secondStage))}
              value={matches[id] ?? id}
              onChange={(key) => setChosen({ ...chosen, [id]: key })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
