import type { Library } from '@grade/domain/records/library';
import { subjectsById } from '@grade/domain/records/select';
import type { CountedPaper } from '@grade/domain/scoring/breakdown';
import type { TableScore } from '@grade/domain/scoring/score-table';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatPlain } from '../i18n/format';
import { useTranslation } from '../i18n/use-translation';
import { Inline, Stack } from './layout';
import { Row } from './row';
import { SubjectTab } from './subject-tab';
import { Caption, Text } from './text';
import { useSubjectNames } from './verdict';

interface Line extends Pick<CountedPaper, 'subjectId' | 'earned' | 'points'> {
  readonly key: string;
  readonly name: string;
  readonly notes: readonly (string | false | undefined)[];
}

/** How a total was reached: which papers counted, and for how much. */
export function Breakdown({ score, library }: { readonly score: TableScore; readonly library: Library }): ReactElement {
  const { t } = useTranslation(['standing', 'common']);
  const names = useSubjectNames(library);
  const rawText = ({ state, raw, fullMarks }: CountedPaper): string =>
    state === 'scored' ? `${raw} / ${fullMarks}` : t(state === 'notSat' ? 'common:notSat' : state);

  const lines = score.slots.flatMap((slot): Line[] =>
    slot.papers.length === 0
      ? [
          {
            key: `${slot.index}`,
            subjectId: '',
            name: names.candidates(slot),
            notes: [t('requirementNotMet')],
            earned: 0,
            points: slot.points,
          },
        ]
      : slot.papers.map((paper) => ({
          ...paper,
          key: `${slot.index} ${paper.subjectId}`,
          name: names.list([paper.subjectId]),
          notes: [
            rawText(paper),
            paper.parts && paper.state === 'scored' && t('fromParts'),
            slot.firstAnswered && !score.orderNeeded && t('firstAnswered'),
            paper.adjusted && t('adjusted'),
          ],
        })),
  );

  return (
    <View>
      <Inline spread>
        <Caption>{t('counted')}</Caption>
        <Caption>{t('weighted')}</Caption>
      </Inline>
      {lines.map(({ key, subjectId, name, notes, earned, points }) => (
        <Row key={key}>
          <SubjectTab subject={subjectsById(library).get(subjectId)} />
          <Stack gap="none" grow>
            <Text>{name}</Text>
            <Caption>{notes.filter(Boolean).join(' · ')}</Caption>
          </Stack>
          <Text bold>
            {formatPlain(earned)}
            <Caption>{` / ${formatPlain(points)}`}</Caption>
          </Text>
        </Row>
      ))}
      <Row>
        <Stack grow>
          <Text bold>{t('beforeRounding')}</Text>
        </Stack>
        <Text bold>{score.totalToFourPlaces.toFixed(4)}</Text>
      </Row>
    </View>
  );
}
