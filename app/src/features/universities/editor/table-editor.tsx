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
import { memo, type ReactElement, useCallback, useDeferredValue } from 'react';
import { formatPlain } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/use-translation';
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

export function TableEditor({ table, ...shared }: TableEditorProps): ReactElement {
  const { stage, guide, change } = shared;
  const nextDown = useNextDown();
  // What stands under the lines can follow a keystroke in one of them.
  const settled = useDeferredValue(table);
  const changeLines = useCallback<LineEditorProps['changeLines']>(
    (edit) => change((now) => ({ ...now, lines: edit(now.lines) })),
    [change],
  );

  return (
    <Stack gap="s">
      {stage !== 'secondStage' && <LayoutChoice {...shared} layout={table.layout} empty={table.lines.length === 0} />}
      <Box>
        {table.lines.map((line, index) => (
          <LineEditor key={line.key} {...{ line, stage, guide, index, nextDown, changeLines }} />
        ))}
      </Box>
      <UnderLines {...shared} table={settled} rescaleTo={table.rescaleTo} />
    </Stack>
  );
}

interface LayoutChoiceProps extends Omit<TableEditorProps, 'table'> {
  readonly layout: TableForm['layout'];
  readonly empty: boolean;
}

const LayoutChoice = memo(function LayoutChoice(props: LayoutChoiceProps): ReactElement {
  const { stage, guide, change, layout, empty } = props;
  const { t } = useTranslation('universities');
  return (
    <>
      <Choice
        hideLabel
        label={t('table.layout')}
        options={LAYOUTS.map((value) => ({ value, label: t(`table.${value}`) }))}
        value={layout}
        onChange={(next) => change((now) => withLayout(now, next, stage, guide))}
      />
      <Caption>{t(empty ? 'table.noSubjects' : 'table.hint')}</Caption>
    </>
  );
});

const UnderLines = memo(function UnderLines(props: TableEditorProps & { readonly rescaleTo: string }): ReactElement {
  const { guide, table, change, rescaleTo } = props;
  const { t } = useTranslation('universities');
  const words = useLineWords(guide);
  const rules = rulesOf(table, guide);
  const rescaleError = words.problem(rescaleProblem(table) ?? undefined);
  const addLine = (): void =>
    change((now) => {
      const line = editLine(emptyLine({ options: [], count: 1 }, nextKey(now.lines), guide), { method: 'best' });
      return { ...now, lines: [...now.lines, line] };
    });

  return (
    <>
      {hasTooManySlots(table, guide) ? (
        <FieldError error={t('table.tooManySlots', { max: SLOTS_MAX })} />
      ) : (
        <UnmetRequirements rules={rules} guide={guide} />
      )}
      <Box>
        <Inline>
          <Button kind="plain" icon={Plus} label={t('table.addLine')} onPress={addLine} />
        </Inline>
        <Disclosure label={t('table.rescale')} startsOpen={rescaleTo !== ''} forceOpen={Boolean(rescaleError)}>
          <TextField
            numeric
            label={t('table.rescaleTo')}
            hint={t('table.rescaleHint', { sum: formatPlain(sumOfPoints(rules.slots)) })}
            error={rescaleError}
            value={rescaleTo}
            onChangeText={(typed) => change((now) => ({ ...now, rescaleTo: typed }))}
          />
        </Disclosure>
      </Box>
    </>
  );
});
