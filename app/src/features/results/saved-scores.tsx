import { rowOrder } from '@grade/domain/records/result-form';
import { type Result, type Score, scoresOf } from '@grade/domain/records/select';
import { subjectName } from '@grade/domain/scoring/subject-name';
import type { ReactElement } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { formatPoints } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Inline, Stack } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { subjectColor } from '../../ui/subject-color';
import { SubjectTab } from '../../ui/subject-tab';
import { Caption, Text } from '../../ui/text';
import { useScheme } from '../../ui/theme';

export function SavedScores({ result }: { readonly result: Result }): ReactElement | null {
  const { t } = useTranslation(['results', 'common', 'standing']);
  const library = useLibrary();
  const language = useLanguage();
  const scheme = useScheme();
  const scores = scoresOf(library, result.id);
  if (scores.size === 0) return null;

  return (
    <Section title={t('detail.scores')}>
      {rowOrder(library, [...scores.keys()]).map((id) => {
        const { raw, fullMarks, notSat, deviation, grade, comment } = (scores.get(id) as Score).data;
        const subject = library.subject.get(id);
        const notes = [
          typeof deviation === 'number' && `${t('common:deviation')} ${formatPoints(deviation)}`,
          grade && `${t('common:grade')} ${grade}`,
          result.data.firstAnswered?.includes(id) && t('standing:firstAnswered'),
        ].filter(Boolean);
        const scored = raw !== null && !notSat;
        return (
          <Row key={id}>
            <Stack gap="none" grow>
              <Inline>
                <SubjectTab subject={subject} />
                <Stack grow>
                  <Text bold>{subjectName(library, id, language)}</Text>
                </Stack>
                {scored ? (
                  <Text size="title" bold>
                    {raw}
                    <Caption>{` / ${fullMarks}`}</Caption>
                  </Text>
                ) : (
                  <Caption>{t(notSat ? 'common:notSat' : 'standing:blank')}</Caption>
                )}
              </Inline>
              {scored && <Meter share={raw / fullMarks} color={subject && subjectColor(subject, scheme)} />}
              {notes.length > 0 && <Caption>{notes.join(' · ')}</Caption>}
              {comment ? <Text selectable>{comment}</Text> : null}
            </Stack>
          </Row>
        );
      })}
    </Section>
  );
}
