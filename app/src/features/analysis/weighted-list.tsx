import type { UniversityProgress } from '@grade/domain/progress/university-progress';
import type { Library } from '@grade/domain/records/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { formatDate } from '../../i18n/format';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { Caption, Text } from '../../ui/text';
import { totalText, VerdictReason, VerdictText } from '../../ui/verdict';
import { useWording } from './use-wording';

interface WeightedListProps {
  readonly library: Library;
  readonly progress: UniversityProgress | null;
}

/** The figures of a university's graph, with the reason for each result that is left off it. */
export function WeightedList({ library, progress }: WeightedListProps): ReactElement | null {
  const { t, language } = useWording();
  const navigation = useNavigation();
  if (!progress?.rows.length) return null;
  return (
    <Section title={t('table')}>
      <ShowMore items={progress.rows} first={8}>
        {({ result, verdict }) => (
          <Row key={result.id} onPress={() => navigation.navigate('ResultDetail', { id: result.id })}>
            <Stack gap="none" grow>
              <Inline wrap spread align="baseline">
                <Text style={{ flexGrow: 1, flexBasis: 120 }}>{result.data.name}</Text>
                <Text bold>{totalText(verdict)}</Text>
              </Inline>
              <Inline wrap spread>
                <Caption>{formatDate(result.data.date, language)}</Caption>
                <VerdictText verdict={verdict} size="caption" />
              </Inline>
              <VerdictReason verdict={verdict} library={library} />
            </Stack>
          </Row>
        )}
      </ShowMore>
    </Section>
  );
}
