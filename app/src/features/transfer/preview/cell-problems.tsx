import { type CellProblem, cellName } from '@grade/domain/transfer/sheet/cell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from '../../../i18n/use-translation';
import { Button } from '../../../ui/button';
import { Dialog } from '../../../ui/dialog';
import { Icon } from '../../../ui/icon';
import { TextField } from '../../../ui/input';
import { Stack } from '../../../ui/layout';
import { Row } from '../../../ui/row';
import { Section } from '../../../ui/section';
import { ShowMore } from '../../../ui/show-more';
import { Caption, Text } from '../../../ui/text';
import { lineName, placeName, problemWords } from './cell-words';
import { type PreviewProps, reread } from './use-preview';

export function CellProblems({ opened, plan, onChange }: PreviewProps): ReactElement | null {
  const { t } = useTranslation(['transfer', 'common']);
  const [fixing, setFixing] = useState<CellProblem | null>(null);
  if (plan.problems.length === 0) return null;
  return (
    <Section title={t('cell.title', { total: plan.problems.length })}>
      <ShowMore items={plan.problems} first={10}>
        {(problem, index) => (
          <Row key={`${index} ${cellName(problem.cell)}`} onPress={() => setFixing(problem)}>
            <Icon glyph={CircleAlert} tone="danger" />
            <Stack gap="none" grow>
              <Caption>
                {[placeName(problem.cell, t), problem.examName, problem.label].filter(Boolean).join(' · ')}
              </Caption>
              <Text>{problemWords(problem, t)}</Text>
            </Stack>
          </Row>
        )}
      </ShowMore>
      {fixing && <FixDialog opened={opened} onChange={onChange} problem={fixing} onClose={() => setFixing(null)} />}
    </Section>
  );
}

interface FixDialogProps extends Omit<PreviewProps, 'plan'> {
  readonly problem: CellProblem;
  readonly onClose: () => void;
}

function FixDialog({ opened, onChange, problem, onClose }: FixDialogProps): ReactElement {
  const { t } = useTranslation(['transfer', 'common']);
  const [text, setText] = useState(problem.text);
  const { examsIn } = opened.sheet;
  const { corrections } = opened.context;
  const line = examsIn === 'rows' ? problem.cell.row : problem.cell.column;

  function correct(change: typeof corrections): void {
    onClose();
    onChange(reread(opened, { corrections: { ...corrections, ...change } }));
  }
  const takeText = (): void => correct({ cells: { ...corrections?.cells, [cellName(problem.cell)]: text } });
  const leaveOut = (): void => correct({ leftOut: [...(corrections?.leftOut ?? []), line] });

  const footer = (
    <>
      <Button grow label={t('cell.leaveOut', { line: lineName(examsIn, line, t) })} onPress={leaveOut} />
      <Button grow kind="primary" label={t('cell.correct')} onPress={takeText} />
    </>
  );
  return (
    <Dialog title={placeName(problem.cell, t)} onClose={onClose} footer={footer}>
      <Text>{problemWords(problem, t)}</Text>
      <TextField
        label={t('cell.value')}
        hint={t('cell.valueHint')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={takeText}
      />
    </Dialog>
  );
}
