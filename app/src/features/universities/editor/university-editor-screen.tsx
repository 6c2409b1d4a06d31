import { PRESETS } from '@grade/domain/catalog/presets';
import { TEMPLATE_IDS, TEMPLATES } from '@grade/domain/catalog/templates';
import type { Library } from '@grade/domain/records/library';
import { liveRecord } from '@grade/domain/records/select';
import { openForm, type Start, startFrom } from '@grade/domain/scoring/form/university-form';
import { matchSubjects, withMatches } from '@grade/domain/scoring/sharing/match-subjects';
import { guideOf } from '@grade/domain/scoring/subject-name';
import type { ReactElement } from 'react';
import { useEditedRecord } from '../../../data/use-edited-record';
import { useLanguage } from '../../../i18n/language';
import { useTranslation } from '../../../i18n/use-translation';
import { NotFound } from '../../../ui/not-found';
import type { RouteProps } from '../../../ui/route';
import { UniversityEditor } from './university-editor';

export function UniversityEditorScreen({ route }: RouteProps<'UniversityEditor'>): ReactElement {
  const { t } = useTranslation('universities');
  const language = useLanguage();
  const { id, from } = route.params ?? {};
  const university = useEditedRecord(id ?? from, (library, each) => liveRecord(library.university, each));
  const preset = PRESETS.find((each) => each.id === from);
  const template = TEMPLATE_IDS.find((each) => each === from);
  if ((id || from) && !university && !preset && !template) return <NotFound title={t('editor.editTitle')} />;

  const presetNote = preset && t('start.presetNote', { source: preset.source[language] });
  const startIn = (library: Library): Start => {
    if (university)
      return id ? startFrom(library, university) : { ...startFrom(library, university), priority: undefined };
    if (template) return { tables: { commonTest: { slots: TEMPLATES[template] } } };
    if (!preset) return {};
    const shared = { heading: preset.heading[language], tables: preset.tables, typedSubjects: [] };
    const { tables } = withMatches(shared, matchSubjects(shared, guideOf(library)));
    return { data: { ...shared.heading, note: presetNote }, tables };
  };

  const draftKey = id ? `university:${id}` : `university:new:${from ?? ''}`;
  return (
    <UniversityEditor
      key={draftKey}
      draftKey={draftKey}
      university={id ? university : undefined}
      open={(library) => openForm(library, startIn(library))}
      notice={presetNote ?? (template && t('start.templateNote'))}
    />
  );
}
