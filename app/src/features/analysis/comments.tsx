import { commentsBySubject } from '@grade/domain/progress/comments';
import type { Library } from '@grade/domain/records/library';
import type { Result } from '@grade/domain/records/select';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatDate } from '../../i18n/format';
import { Inline, Stack } from '../../ui/layout';
import { TextRow } from '../../ui/row';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { SubjectTab } from '../../ui/subject-tab';
import { Text } from '../../ui/text';
import { useWording } from './use-wording';

interface CommentsProps {
  readonly library: Library;
  readonly results: readonly Result[];
}

export function Comments({ library, results }: CommentsProps): ReactElement | null {
  const { t, language } = useWording();
  const navigation = useNavigation();
  const groups = commentsBySubject(library, results);
  if (results.length === 0) return null;
  return (
    <Section padded belowFold title={t('comments')}>
      {groups.length === 0 && <Text tone="pencil">{t('noComments')}</Text>}
      {groups.map(({ subject, comments }) => (
        <Stack key={subject.id} gap="none">
          <Inline>
            <SubjectTab subject={subject} />
            <Text role="heading" aria-level={3} bold style={{ flexShrink: 1 }}>
              {subject.data.name}
            </Text>
          </Inline>
          <ShowMore items={comments} first={2}>
            {({ result, text }) => (
              <TextRow
                key={result.id}
                title={text}
                detail={`${formatDate(result.data.date, language)} · ${result.data.name}`}
                onPress={() => navigation.navigate('ResultDetail', { id: result.id })}
              />
            )}
          </ShowMore>
        </Stack>
      ))}
    </Section>
  );
}
