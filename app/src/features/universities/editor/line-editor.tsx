import { subjectsById } from '@grade/domain/records/select';
import type { Stage } from '@grade/domain/records/university';
import { editLine, englishPairOf, type Line, subjectsOfLine } from '@grade/domain/scoring/form/line';
import { lineProblems } from '@grade/domain/scoring/form/line-problems';
import type { SubjectGuide } from '@grade/domain/scoring/subject-guide';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallow } from 'zustand/shallow';
import { useLibrary } from '../../../data/use-workspace';
import { useTranslation } from '../../../i18n/use-translation';
import { Box } from '../../../platform/elements';
import { Button, IconButton } from '../../../ui/button';
import { FieldError } from '../../../ui/field';
import { Inline, Stack } from '../../../ui/layout';
import { PointsInput, type useNextDown } from '../../../ui/points-input';
import { Rule } from '../../../ui/row';
import { SubjectTab } from '../../../ui/subject-tab';
import { Caption, Text } from '../../../ui/text';
import { space } from '../../../ui/tokens';
import { useLineWords } from '../use-line-words';
import { Adjustment, EnglishRatio, HowCounted, PaperPicks } from './line-rules';

export interface LineEditorProps {
  readonly line: Line;
  readonly stage: Stage;
  readonly guide: SubjectGuide;
  readonly index: number;
  readonly nextDown: ReturnType<typeof useNextDown>;
  readonly changeLines: (edit: (lines: readonly Line[]) => readonly Line[]) => void;
}

/** One line of a table: its points, the choices that most guides vary, and every other rule one tap away. */
export const LineEditor = memo(function LineEditor(props: LineEditorProps): ReactElement {
  const { line, stage, guide, index, nextDown, changeLines } = props;
  const { t } = useTranslation('universities');
  const subjects = useLibrary(subjectsById);
  const words = useLineWords(guide);
  const problems = lineProblems(line);
  const [open, setOpen] = useState(line.options.length === 0);
  if (!open && (problems.options || problems.base || problems.factor || problems.atLeast)) setOpen(true);

  const name = words.title(line);
  const summary = words.summary(line);
  const lead = subjectsOfLine(line)
    .map(guide.of)
    .find((facts) => facts.taken);
  const onChange = (next: Line): void =>
    changeLines((lines) => lines.map((each) => (each.key === line.key ? next : each)));
  const onRemove = (): void => changeLines((lines) => lines.filter((each) => each.key !== line.key));
  const rules = { line, guide, words, problems, onChange };

  return (
    <Box style={styles.line}>
      <Inline>
        <SubjectTab subject={lead && subjects.get(lead.ownId)} />
        <Stack gap="none" grow>
          <Text>{name}</Text>
        </Stack>
        <PointsInput
          {...nextDown(index)}
          label={t(`line.${stage}`, { name })}
          invalid={Boolean(problems.points)}
          value={line.points}
          onChangeText={(points) => onChange(editLine(line, { points }))}
        />
        <IconButton label={t('line.rules', { name })} icon={Sliders} expanded={open} onPress={() => setOpen(!open)} />
      </Inline>
      <Stack gap="s" style={styles.under}>
        <FieldError error={words.problem(problems.points)} />
        {summary ? <Caption>{summary}</Caption> : null}
        {(open || line.method !== 'together') && <HowCounted {...rules} every={open} />}
        {englishPairOf(line.options) && <EnglishRatio {...rules} />}
        {open && (
          <>
            <PaperPicks {...rules} secondStage={stage === 'secondStage'} />
            <Adjustment {...rules} />
            <Inline>
              <Button kind="danger" label={t('line.remove')} onPress={onRemove} />
            </Inline>
          </>
        )}
      </Stack>
      <Rule />
    </Box>
  );
}, sameProps);

/** The form copies the whole table at each keystroke, so a line is compared by what it holds. */
function sameProps({ line: before, ...a }: LineEditorProps, { line: after, ...b }: LineEditorProps): boolean {
  // By its JSON, since the order of a blend's papers shows on the screen.
  return shallow(a, b) && JSON.stringify(before) === JSON.stringify(after);
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.s },
  under: { paddingLeft: space.s + 6 },
});
