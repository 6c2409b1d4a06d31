import { allUniversities } from '@grade/domain/records/select';
import type { Sheet } from '@grade/domain/scoring/sheet';
import { standingOf } from '@grade/domain/scoring/standing';
import { memo, type ReactElement, useDeferredValue } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { formatPoints } from '../../i18n/format';
import { useTranslation } from '../../i18n/use-translation';
import { Inline, Stack } from '../../ui/layout';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { universityTitle } from '../../ui/standing';
import { Text } from '../../ui/text';
import { totalText, VerdictText } from '../../ui/verdict';
import { usePlanned } from './planned';

interface OtherUniversitiesProps {
  readonly exceptId: string;
  readonly before: Sheet;
}

interface ChangesProps extends OtherUniversitiesProps {
  readonly after: Sheet;
}

/** What the plan does for the rest of the student's list. It follows a keystroke, and never holds one up. */
export function OtherUniversities(props: OtherUniversitiesProps): ReactElement | null {
  const shown = useDeferredValue<ChangesProps | null>({ ...props, after: usePlanned().sheet }, null);
  return shown && <Changes {...shown} />;
}

const Changes = memo(function Changes({ exceptId, before, after }: ChangesProps): ReactElement | null {
  const { t } = useTranslation('simulation');
  const library = useLibrary();
  const others = allUniversities(library).filter(({ id }) => id !== exceptId);
  if (others.length === 0) return null;
  return (
    <Section belowFold title={t('others')}>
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
});
