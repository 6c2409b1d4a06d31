import { adjustsByOutsideTest, editLine, type Line, type Method } from '@grade/domain/scoring/form/line';
import { type LinePick, picksOf, togglePick, withMethod } from '@grade/domain/scoring/form/line-picks';
import type { LineProblems } from '@grade/domain/scoring/form/line-problems';
import type { SubjectGuide } from '@grade/domain/scoring/subject-guide';
import { type ReactElement, useState } from 'react';
import { useTranslation } from '../../../i18n/use-translation';
import { Chip, Choice } from '../../../ui/chips';
import { Disclosure } from '../../../ui/disclosure';
import { Field } from '../../../ui/field';
import { TextField } from '../../../ui/input';
import { Inline } from '../../../ui/layout';
import { Toggle } from '../../../ui/toggle';
import type { LineWords } from '../use-line-words';

interface RuleProps {
  readonly line: Line;
  readonly guide: SubjectGuide;
  readonly words: LineWords;
  readonly problems: LineProblems;
  readonly onChange: (line: Line) => void;
}

const MOST_OFFERED = 6;

/** With `every`, it also offers adding the papers up and counting more than two. */
export function HowCounted({
  line,
  guide,
  words,
  onChange,
  every,
}: RuleProps & { readonly every: boolean }): ReactElement {
  const { t } = useTranslation('universities');
  const most = every ? Math.max(2, Math.min(MOST_OFFERED, line.options.length)) : 2;
  const counts = new Set([...Array.from({ length: most }, (_, at) => at + 1), line.count]);
  const rules: (readonly [Method, number])[] = [
    ...(every ? [['together', 1] as const] : []),
    ...[...counts].map((count) => ['best', count] as const),
    ['first', 1],
  ];
  return (
    <Choice
      hideLabel
      columns={3}
      label={t('line.howCounted', { name: words.title(line) })}
      options={rules.map((rule) => ({ value: rule.join(), label: words.rule(...rule) }))}
      value={[line.method, line.count].join()}
      onChange={(value) => {
        const rule = rules.find((each) => each.join() === value);
        if (rule) onChange(withMethod(line, ...rule, guide));
      }}
    />
  );
}

type NumberName = 'reading' | 'listening' | 'base' | 'factor' | 'atLeast';

function RuleNumber(
  props: RuleProps & {
    readonly name: NumberName;
    readonly label: string;
    readonly hint?: string;
    readonly grow?: boolean;
  },
): ReactElement {
  const { line, words, problems, onChange, name, label, hint, grow } = props;
  return (
    <TextField
      numeric
      grow={grow}
      label={label}
      hint={hint}
      error={words.problem(problems[name])}
      value={line[name]}
      onChangeText={(typed) => onChange(editLine(line, { [name]: typed }))}
    />
  );
}

const RATIOS = ['1:1', '3:1', '4:1', '7:3'];

export function EnglishRatio(props: RuleProps): ReactElement {
  const { t } = useTranslation('universities');
  const { line, onChange } = props;
  const ratio = `${line.reading}:${line.listening}`;
  const [typing, setTyping] = useState(false);
  const other = typing || !RATIOS.includes(ratio);
  if (other && !typing) setTyping(true);
  const choose = (value: string): void => {
    setTyping(value === 'other');
    const [reading, listening] = value.split(':');
    if (reading && listening) onChange(editLine(line, { reading, listening }));
  };
  return (
    <>
      <Choice
        label={t('line.ratio')}
        options={[...RATIOS.map((value) => ({ value, label: value })), { value: 'other', label: t('line.otherRatio') }]}
        value={other ? 'other' : ratio}
        onChange={choose}
      />
      {other && (
        <Inline align="top">
          <RuleNumber {...props} grow name="reading" label={t('line.reading')} />
          <RuleNumber {...props} grow name="listening" label={t('line.listening')} />
        </Inline>
      )}
    </>
  );
}

export function PaperPicks(props: RuleProps & { readonly secondStage: boolean }): ReactElement {
  const { t } = useTranslation('universities');
  const { line, guide, words, problems, onChange, secondStage } = props;
  const picks = picksOf(line, guide, secondStage);
  // Fixed when opened, so that a chip does not move from under the finger or the keyboard's focus.
  const [checkedAtFirst] = useState(() => picks.flatMap((pick) => (pick.checked ? [pick.id] : [])));
  const isNear = (pick: LinePick): boolean => secondStage || pick.taken || checkedAtFirst.includes(pick.id);
  const far = picks.filter((pick) => !isNear(pick));
  const chips = (shown: readonly LinePick[]): ReactElement => (
    <Inline wrap>
      {shown.map((pick) => (
        <Chip
          key={pick.id}
          label={words.pick(pick)}
          checked={pick.checked}
          onPress={() => onChange(togglePick(line, pick, guide))}
        />
      ))}
    </Inline>
  );
  return (
    <Field label={t('line.subjects')} error={words.problem(problems.options)}>
      {chips(picks.filter(isNear))}
      {far.length > 0 && <Disclosure label={t('line.otherPapers')}>{chips(far)}</Disclosure>}
    </Field>
  );
}

/** A base score, or on a language paper an outside test. Both are the same rule under different names. */
export function Adjustment(props: RuleProps): ReactElement {
  const { t } = useTranslation('universities');
  const { line, guide, onChange } = props;
  const outside = adjustsByOutsideTest(line, guide);
  const kind = outside ? 'outsideTest' : 'baseScore';
  return (
    <>
      <Toggle
        label={t(`line.${kind}`)}
        hint={t(`line.${kind}Hint`)}
        value={line.adjusting}
        onChange={(adjusting) => onChange(editLine(line, { adjusting }))}
      />
      {line.adjusting && (
        <>
          {outside && <RuleNumber {...props} name="atLeast" label={t('line.deemed')} hint={t('line.deemedHint')} />}
          <RuleNumber {...props} name="base" label={t(outside ? 'line.bonus' : 'line.base')} />
          <RuleNumber
            {...props}
            name="factor"
            label={t('line.factor')}
            hint={outside ? undefined : t('line.factorHint')}
          />
          {!outside && <RuleNumber {...props} name="atLeast" label={t('line.atLeast')} />}
        </>
      )}
    </>
  );
}
