import { allUniversities, tableOf } from '@grade/domain/records/select';
import { convertibleResults } from '@grade/domain/scoring/planning/comparison';
import { sheetOf } from '@grade/domain/scoring/sheet';
import { baseResultOf, standingOf } from '@grade/domain/scoring/standing';
import { fullTotalOf } from '@grade/domain/scoring/table-rules';
import { isUnsettled } from '@grade/domain/scoring/verdict';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { EmptyState } from '../../ui/notice';
import { ResultSelect } from '../../ui/result-select';
import type { RouteProps } from '../../ui/route';
import { Screen } from '../../ui/screen';
import { Select } from '../../ui/select';
import { universityTitle } from '../../ui/standing';
import { ViewSwitch } from '../../ui/view-switch';
import { CommonTestPlan } from './common-test-plan';
import { SecondStagePlan } from './second-stage-plan';

const STAGES = ['commonTest', 'secondStage'] as const;

export function SimulationScreen({ route }: RouteProps<'Simulation'>): ReactElement {
  const { t } = useTranslation('simulation');
  const navigation = useNavigation();
  const library = useLibrary();
  const [chosenStage, setChosenStage] = useState<(typeof STAGES)[number]>();
  const universities = allUniversities(library);
  const university = universities.find(({ id }) => id === route.params?.universityId) ?? universities[0];
  const result = baseResultOf(library, route.params?.resultId);

  if (!university || !result) {
    return (
      <Screen title={t('title')}>
        <EmptyState sketch="targets" message={t(university ? 'noResult' : 'noUniversity')}>
          <Button
            kind="primary"
            label={t(university ? 'addResult' : 'addUniversity')}
            onPress={() => (university ? navigation.navigate('ResultEditor') : navigation.navigate('NewUniversity'))}
          />
        </EmptyState>
      </Screen>
    );
  }

  const standing = standingOf(library, university, sheetOf(library, result));
  const secondTable = tableOf(library, university.id, 'secondStage')?.data;
  const hasSecondStage = secondTable !== undefined && fullTotalOf(secondTable) > 0;
  // Once both days are entered, or where it carries no points, only the second stage can still move the total.
  const settled = (result.data.examType === 'commonTest' && !isUnsettled(standing)) || standing.status === 'noTable';
  const stage = chosenStage ?? (settled ? 'secondStage' : 'commonTest');
  const choose = (params: typeof route.params): void => navigation.setParams(params as never);

  const choices = (
    <Stack gap="s">
      <Select
        label={t('university')}
        options={universities.map(({ id, data }) => ({ value: id, label: universityTitle(data) }))}
        value={university.id}
        onChange={(universityId) => choose({ universityId })}
      />
      <ResultSelect
        label={t('baseResult')}
        results={convertibleResults(library)}
        value={result.id}
        onChange={(resultId) => choose({ resultId })}
      />
      {hasSecondStage && (
        <ViewSwitch
          label={t('stage')}
          options={STAGES.map((value) => ({ value, label: t(value) }))}
          value={stage}
          onChange={setChosenStage}
        />
      )}
    </Stack>
  );

  return hasSecondStage && stage === 'secondStage' ? (
    <SecondStagePlan standing={standing} result={result} table={secondTable} choices={choices} />
  ) : (
    <CommonTestPlan standing={standing} result={result} choices={choices} />
  );
}
