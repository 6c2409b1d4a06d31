import { allUniversities } from '@grade/domain/records/select';
import type { Sheet } from '@grade/domain/scoring/sheet';
import { standingOf } from '@grade/domain/scoring/standing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../data/use-workspace';
import { formatPoints } from '../../i18n/format';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { universityTitle } from '../../ui/standing';
import { Text } from '../../ui/text';
import { totalText, VerdictText } from '../../ui/verdict';

interface OtherUniversitiesProps {
  readonly exceptId: string;
  readonly before: Sheet;
  readonly after: Sheet;
}

/** What the plan does for the rest of the student's list. */
export function OtherUniversities({ exceptId, before, after }: OtherUniversitiesProps): ReactElement | null {
  const { t } = useTranslation('simulation');
  const library = useLibrary();
  const others = allUniversities(library).filter(({ id }) => id !== exceptId);
  if (others.length === 0) return null;
  return (
    <Section title={t('others')}>
      <ShowMore items={others} first={20}>
        {(university) => {
          const was = standingOf(library, university, before).score;
          const planned = standingOf(library, university, after);
          const moved = was && was.total !== planned.score?.total;
          return (
            <Row key={university.id}>
              <Stack gap="none" grow>
                <Text bold>{universityTitle(university.data)}</Text>
                <Inline wrap spread align="baseline">
                  <Text>
                    {moved
                      ? t('change', { before: formatPoints(was.total), after: totalText(planned) })
                      : totalText(planned)}
                  </Text>
                  <VerdictText verdict={planned} size="caption" />
                </Inline>
              </Stack>
            </Row>
          );
        }}
      </ShowMore>
    </Section>
  );
}
