import { type Analysis, type AnalysisView, VIEW_KINDS } from '@grade/domain/progress/analysis';
import { filterChoices } from '@grade/domain/progress/analysis-filter';
import type { Library } from '@grade/domain/records/library';
import { allResults, allUniversities } from '@grade/domain/records/select';
import type { ReactElement } from 'react';
import { Chip, Choice } from '../../ui/chips';
import { Inline, useIsWide } from '../../ui/layout';
import { Select } from '../../ui/select';
import { universityTitle } from '../../ui/standing';
import { SubjectTab } from '../../ui/subject-tab';
import { ViewSwitch } from '../../ui/view-switch';
import { useWording } from './use-wording';

export interface ControlProps {
  readonly library: Library;
  readonly analysis: Analysis;
  readonly onChange: (part: Partial<AnalysisView>) => void;
}

export function ViewChoice({ analysis, onChange }: ControlProps): ReactElement {
  const { t } = useWording();
  const options = VIEW_KINDS.map((value) => ({ value, label: t(`kind.${value}`) }));
  return (
    <ViewSwitch
      label={t('view')}
      options={options}
      value={analysis.figure.kind}
      onChange={(kind) => onChange({ kind })}
    />
  );
}

export function Filters({ library, analysis: { filter }, onChange }: ControlProps): ReactElement {
  const { t } = useWording();
  const { examTypes, providers } = filterChoices(allResults(library));
  const wide = useIsWide();
  const all = { value: '', label: t('common:all') } as const;
  return (
    <Inline align="top" style={wide && { flexGrow: 1, flexBasis: 320 }}>
      <Select
        grow
        label={t('examType')}
        options={[all, ...examTypes.map((value) => ({ value, label: t(`common:examType.${value}`) }))]}
        value={filter.examType ?? ''}
        onChange={(examType) => onChange({ examType: examType || undefined })}
      />
      {providers.size > 0 && (
        <Select
          grow
          label={t('provider')}
          options={[all, ...Array.from(providers, ([value, label]) => ({ value, label }))]}
          value={filter.provider ?? ''}
          onChange={(provider) => onChange({ provider: provider || undefined })}
        />
      )}
    </Inline>
  );
}

/** The university for its own view, and percentage or deviation for the others. */
export function FigureChoice({ library, analysis: { figure, measure }, onChange }: ControlProps): ReactElement | null {
  const { t } = useWording();
  if (figure.kind !== 'university') {
    const options = (['percent', 'deviation'] as const).map((value) => ({ value, label: t(`measure.${value}`) }));
    return (
      <Choice
        hideLabel
        label={t('measureLabel')}
        options={options}
        value={measure}
        onChange={(chosen) => onChange({ measure: chosen })}
      />
    );
  }
  return (
    figure.progress && (
      <Select
        hideLabel
        label={t('university')}
        options={allUniversities(library).map(({ id, data }) => ({ value: id, label: universityTitle(data) }))}
        value={figure.progress.university.id}
        onChange={(universityId) => onChange({ universityId })}
      />
    )
  );
}

export function SubjectChips({ analysis: { figure, subjects }, onChange }: ControlProps): ReactElement | null {
  const { t } = useWording();
  if (figure.kind !== 'subjects' || subjects.length === 0) return null;
  const shown = figure.lines.map(({ subject }) => subject.id);
  const allShown = shown.length === subjects.length;
  const toggle = (id: string): void =>
    onChange({ subjectIds: shown.includes(id) ? shown.filter((each) => each !== id) : [...shown, id] });
  return (
    <Inline wrap role="group" aria-label={t('subjects')}>
      <Chip
        label={t('common:all')}
        checked={allShown}
        onPress={() => onChange({ subjectIds: allShown ? [] : subjects.map(({ id }) => id) })}
      />
      {subjects.map((subject) => (
        <Chip
          key={subject.id}
          label={subject.data.name}
          leading={<SubjectTab subject={subject} />}
          checked={shown.includes(subject.id)}
          onPress={() => toggle(subject.id)}
        />
      ))}
    </Inline>
  );
}
