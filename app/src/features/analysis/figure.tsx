import { hasFigure } from '@grade/domain/progress/analysis';
import type { Measure } from '@grade/domain/progress/analysis-filter';
import type { Balance } from '@grade/domain/progress/balance';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/button';
import { LineGraph } from '../../ui/charts/line-graph';
import { Headline } from '../../ui/headline';
import { Inline, Stack } from '../../ui/layout';
import { Meter } from '../../ui/meter';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Panel } from '../../ui/section';
import { SubjectTab } from '../../ui/subject-tab';
import { Caption, Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { graphOf } from './graph-of';
import { balanceCaptions, balanceEntries, summaryOf } from './summary-of';
import { useWording } from './use-wording';
import { type ControlProps, FigureChoice } from './view-controls';
import { figureTitle } from './wording';

export function Figure(props: ControlProps): ReactElement {
  const { analysis } = props;
  const { figure, measure } = analysis;
  const wording = useWording();
  const { t } = wording;
  const navigation = useNavigation();
  const graph = useMemo(() => (hasFigure(analysis) ? graphOf(analysis, wording) : null), [analysis, wording]);
  const summary = summaryOf(analysis, wording);
  const title = figureTitle(analysis, wording);
  const heading = (
    <Text role="heading" aria-level={2} bold>
      {title}
    </Text>
  );

  return (
    <Stack>
      <FigureChoice {...props} />
      {!summary && heading}
      {summary && (
        <Panel>
          {heading}
          <Inline wrap gap="m" style={styles.headline}>
            <Headline value={summary.value} suffix={summary.suffix} />
            {summary.remark && (
              <Text bold tone={summary.remark.tone} style={styles.remark}>
                {summary.remark.text}
              </Text>
            )}
          </Inline>
          <Caption>{summary.caption}</Caption>
        </Panel>
      )}
      {graph && figure.kind !== 'balance' && (
        <>
          <LineGraph
            graph={graph}
            label={t('graphLabel', { title })}
            onOpen={(id) => navigation.navigate('ResultDetail', { id })}
          />
          <Caption>{t(measure === 'deviation' ? 'note.deviation' : `note.${figure.kind}`)}</Caption>
        </>
      )}
      {figure.kind === 'balance' && figure.balance && <BalanceBars balance={figure.balance} measure={measure} />}
      {!hasFigure(analysis) && <NoFigure {...props} />}
    </Stack>
  );
}

function BalanceBars({ balance, measure }: { readonly balance: Balance; readonly measure: Measure }): ReactElement {
  const wording = useWording();
  return (
    <Stack gap="none">
      <Caption>{balanceCaptions(balance, wording).join('\n')}</Caption>
      {balanceEntries(balance, measure, wording).map(({ key, label, color, value, bar, detail, remark }, index) => (
        <Row key={key}>
          <Stack gap="xs" grow>
            <Inline wrap>
              <SubjectTab subject={balance.rows[index]?.subject} />
              <Text style={styles.subject}>{label}</Text>
              {detail && <Caption>{detail}</Caption>}
              {remark && (
                <Caption bold tone={remark.tone ?? 'pencil'}>
                  {remark.text}
                </Caption>
              )}
              <Text size="title" bold>
                {value}
              </Text>
            </Inline>
            {bar && <Meter {...bar} color={color} />}
          </Stack>
        </Row>
      ))}
    </Stack>
  );
}

function NoFigure({ analysis, onChange }: ControlProps): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const { figure, filter, measure, results, subjects } = analysis;

  if (figure.kind === 'university' && !figure.progress) {
    return (
      <EmptyState message={t('empty.universities')}>
        <Button label={t('empty.addUniversity')} onPress={() => navigation.navigate('NewUniversity')} />
      </EmptyState>
    );
  }
  const reason = (): 'matches' | 'weighted' | 'subjects' | 'overallDeviation' | Measure => {
    if (results.length === 0) return 'matches';
    if (figure.kind === 'university') return 'weighted';
    if (subjects.length === 0) return measure;
    return figure.kind === 'subjects' ? 'subjects' : 'overallDeviation';
  };
  return (
    <EmptyState message={t(`empty.${reason()}`)}>
      {(filter.examType ?? filter.provider) && reason() !== 'subjects' ? (
        <Button label={t('empty.clear')} onPress={() => onChange({ examType: undefined, provider: undefined })} />
      ) : null}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'flex-end', rowGap: 0 },
  remark: { flexShrink: 1, paddingBottom: space.xs },
  subject: { flexGrow: 1, flexBasis: 64 },
});
