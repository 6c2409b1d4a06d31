import { takeSubject } from '@grade/domain/scoring/form/save-university';
import { unmetRequirements } from '@grade/domain/scoring/form/unmet-requirements';
import type { SubjectFacts, SubjectGuide } from '@grade/domain/scoring/subject-guide';
import type { TableRules } from '@grade/domain/scoring/table-rules';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useLibrary, useWorkspace } from '../../../data/use-workspace';
import { useLanguage } from '../../../i18n/language';
import { useTranslation } from '../../../i18n/use-translation';
import { Button } from '../../../ui/button';
import { Inline } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { useSave } from '../../../ui/use-save';

interface UnmetRequirementsProps {
  readonly rules: TableRules;
  readonly guide: SubjectGuide;
}

/** Says where the student's subjects cannot fill the table, and offers the papers that would. */
export function UnmetRequirements({ rules, guide }: UnmetRequirementsProps): ReactElement {
  const { t } = useTranslation(['universities', 'common']);
  const language = useLanguage();
  const library = useLibrary();
  const workspace = useWorkspace();
  const save = useSave();
  const namesOf = (subjects: readonly SubjectFacts[]): string =>
    subjects.map(({ name }) => name[language]).join(t('common:listSeparator'));
  const take = (facts: SubjectFacts): void =>
    void save(
      () => workspace.write(takeSubject(library, facts, language)),
      t('table.taken', { name: facts.name[language] }),
    );

  return (
    <>
      {unmetRequirements(library, rules, guide).map(({ candidates, addable }) => (
        <Notice
          key={namesOf(candidates)}
          kind="warning"
          message={t(addable.length > 0 ? 'table.unfillable' : 'table.overlap', { names: namesOf(candidates) })}
        >
          <Inline wrap gap="none">
            {addable.map((facts) => (
              <Button
                key={facts.key}
                kind="plain"
                icon={Plus}
                label={t('table.take', { name: facts.name[language] })}
                onPress={() => take(facts)}
              />
            ))}
          </Inline>
        </Notice>
      ))}
    </>
  );
}
