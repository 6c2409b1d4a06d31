import type { ResultForm } from '@grade/domain/records/result-form';
import { activeSubjects } from '@grade/domain/records/select';
import { subjectName } from '@grade/domain/scoring/subject-name';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback } from 'react';
import { useFormContext } from 'react-hook-form';
import { useLibrary } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { focusField } from '../../ui/focus-field';
import { Inline } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { Section } from '../../ui/section';
import { ScoreRow } from './score-row';

interface ScoreRowsProps {
  readonly subjectIds: readonly string[];
  onAdd(subjectId: string): void;
}

export function ScoreRows({ subjectIds, onAdd }: ScoreRowsProps): ReactElement {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const language = useLanguage();
  const library = useLibrary();
  const { control, getValues } = useFormContext<ResultForm>();
  const others = activeSubjects(library).filter(({ id }) => !subjectIds.includes(id));

  const focusAfter = useCallback(
    (subjectId: string): void => {
      const next = subjectIds.slice(subjectIds.indexOf(subjectId) + 1).find((id) => !getValues(`scores.${id}.notSat`));
      if (next) focusField(control, `scores.${next}.raw`);
    },
    [subjectIds, control, getValues],
  );

  return (
    <Section title={t('editor.scores')}>
      {subjectIds.map((id, index) => (
        <ScoreRow
          key={id}
          control={control}
          subjectId={id}
          subject={library.subject.get(id)}
          name={subjectName(library, id, language)}
          onNext={index < subjectIds.length - 1 ? focusAfter : undefined}
        />
      ))}
      {others.length > 0 && (
        <Disclosure label={t('editor.otherSubjects')}>
          <Inline wrap>
            {others.map(({ id, data: { name } }) => (
              <Button
                key={id}
                icon={Plus}
                label={name}
                fullLabel={t('editor.addRow', { name })}
                onPress={() => onAdd(id)}
              />
            ))}
          </Inline>
        </Disclosure>
      )}
      {subjectIds.length + others.length === 0 && (
        <EmptyState message={t('editor.noSubjects')}>
          <Button label={t('editor.setUpSubjects')} onPress={() => navigation.navigate('Subjects')} />
        </EmptyState>
      )}
    </Section>
  );
}
