import { paperOfSubjectId } from '@grade/domain/catalog/papers';
import { mergeObstacle, mergeSubjects, twinSubjects } from '@grade/domain/records/merge-subjects';
import { activeSubjects } from '@grade/domain/records/select';
import { addPapers } from '@grade/domain/records/subject-changes';
import { blankSheet } from '@grade/domain/scoring/sheet';
import { standings } from '@grade/domain/scoring/standing';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLibrary, useWorkspace } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { universityTitle } from '../../ui/standing';
import { useSave } from '../../ui/use-save';
import { useSubjectNames } from '../../ui/verdict';

/** Offers to merge two subjects of one name. */
export function TwinNotices(): ReactElement[] {
  const { t } = useTranslation('subjects');
  const library = useLibrary();
  const { write } = useWorkspace();
  const save = useSave();
  return twinSubjects(library).map((twins) => {
    const { name } = twins.kept.data;
    const where = mergeObstacle(library, twins);
    const merge = (): void => void save(() => write(mergeSubjects(library, twins)), t('merged', { name }));
    return (
      <Notice
        key={twins.dropped.id}
        kind="warning"
        message={where ? t('twinsDiffer', { name, where }) : t('twins', { name })}
      >
        {!where && <Button label={t('merge')} onPress={merge} />}
      </Notice>
    );
  });
}

/** Offers the papers that would fill a table which the student's subjects cannot, as after archiving one. */
export function NeededPapers(): ReactElement[] {
  const { t } = useTranslation('subjects');
  const library = useLibrary();
  const { write } = useWorkspace();
  const save = useSave();
  const language = useLanguage();
  const names = useSubjectNames(library);
  const taken = new Set(activeSubjects(library).map((subject) => subject.data.paper));

  const unmet = standings(library, blankSheet(library)).flatMap(({ university, score }) =>
    score && !score.requirementMet
      ? score.slots.filter((slot) => !slot.requirementMet).map((slot) => ({ university, slot }))
      : [],
  );
  // Each need is told once, for the highest choice that has it.
  const needs = new Map(unmet.reverse().map((need) => [need.slot.candidates.join(), need]));

  return [...needs].reverse().map(([key, { university, slot }]) => (
    <Notice
      key={key}
      kind="warning"
      message={t('needed', { university: universityTitle(university.data), names: names.candidates(slot) })}
    >
      <Inline wrap>
        {slot.candidates
          .flatMap((id) => paperOfSubjectId(id) ?? [])
          .filter((paper) => !taken.has(paper.id))
          .map(({ id, name }) => (
            <Button
              key={id}
              kind="plain"
              icon={Plus}
              label={t('addPaper', { name: name[language] })}
              onPress={() => void save(() => write(addPapers(library, [id], language)))}
            />
          ))}
      </Inline>
    </Notice>
  ));
}
