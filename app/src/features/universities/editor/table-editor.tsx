import { SLOTS_MAX, type Stage } from '@grade/domain/records/university';
import { editLine } from '@grade/domain/scoring/form/line';
import {
  emptyLine,
  hasTooManySlots,
  nextKey,
  rescaleProblem,
  rulesOf,
  type TableForm,
  withLayout,
} from '@grade/domain/scoring/form/table-form';
import type { SubjectGuide } from '@grade/domain/scoring/subject-guide';
import { sumOfPoints } from '@grade/domain/scoring/table-rules';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPlain } from '../../../i18n/format';
import { Box } from '../../../platform/elements';
import { Button } from '../../../ui/button';
import { Choice } from '../../../ui/chips';
import { Disclosure } from '../../../ui/disclosure';
import { FieldError } from '../../../ui/field';
import { TextField } from '../../../ui/input';
import { Inline, Stack } from '../../../ui/layout';
import { useNextDown } from '../../../ui/points-input';
import { Caption } from '../../../ui/text';
import { useLineWords } from '../use-line-words';
import { LineEditor, type LineEditorProps } from './line-editor';
import { UnmetRequirements } from './unmet-requirements';

interface TableEditorProps {
  readonly stage: Stage;
  readonly guide: SubjectGuide;
  readonly table: TableForm;
  readonly change: (edit: (table: TableForm) => TableForm) => void;
}

const LAYOUTS = ['subject', 'category'] as const;

export function TableEditor({ stage, guide, table, change }: TableEditorProps): ReactElement {
  const { t } = useTranslation('universities');
  const words = useLineWords(guide);
  const nextDown = useNextDown();
  const rules = rulesOf(table, guide);
  const rescaleError = words.problem(rescaleProblem(table) ?? undefined);
  const changeLines = useCallback<LineEditorProps['changeLines']>(
    (edit) => change((now) => ({ ...now, lines: edit(now.lines) })),
    [change],
  );
  const addLine = (): void =>
    changeLines((lines) => [
      ...lines,
      editLine(emptyLine({ options: [], count: 1 }, nextKey(lines), guide), { method: 'best' }),
    ]);

  return (
    <Stack gap="s">
      {stage !== 'secondStage' && (
        <>
          <Choice
            hideLabel
            label={t('table.layout')}
            options={LAYOUTS.map((value) => ({ value, label: t(`table.${value}`) }))}
            value={table.layout}
            onChange={(layout) => change((now) => withLayout(now, layout, stage, guide))}
          />
          <Caption>{t(table.lines.length > 0 ? 'table.hint' : 'table.noSubjects')}</Caption>
        </>
      )}
      <Box>
        {table.lines.map((line, index) => (
          <LineEditor
            key={line.key}
            line={line}
            stage={stage}
            guide={guide}
            index={index}
            nextDown={nextDown}
            changeLines={changeLines}
          />
        ))}
      </Box>
      {hasTooManySlots(table, guide) ? (
        <FieldError error={t('table.tooManySlots', { max: SLOTS_MAX })} />
      ) : (
        <UnmetRequirements rules={rules} guide={guide} />
      )}
      <Box>
        <Inline>
          <Button kind="plain" icon={Plus} label={t('table.addLine')} onPress={addLine} />
        </Inline>
        <Disclosure label={t('table.rescale')} startsOpen={table.rescaleTo !== ''} forceOpen={Boolean(rescaleError)}>
          <TextField
            numeric
            label={t('table.rescaleTo')}
            hint={t('table.rescaleHint', { sum: formatPlain(sumOfPoints(rules.slots)) })}
            error={rescaleError}
            value={table.rescaleTo}
            onChangeText={(rescaleTo) => change((now) => ({ ...now, rescaleTo }))}
          />
        </Disclosure>
      </Box>
    </Stack>
  );
}
