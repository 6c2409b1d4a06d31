import type { Analysis } from '@grade/domain/progress/analysis';
import type { Library } from '@grade/domain/records/library';
import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { useInFront } from '../../ui/use-in-front';
import { Comments } from './comments';
import { ResultsTable } from './results-table';
import { WeightedList } from './weighted-list';

interface UnderGraphProps {
  readonly library: Library;
  readonly analysis: Analysis;
}

/** The table and the comments. They start below a phone's screen, so they follow the graph and never hold it up. */
export function UnderGraph(props: UnderGraphProps): ReactElement | null {
  const inFront = useInFront();
  const [visited, setVisited] = useState(false);
  if (inFront && !visited) setVisited(true);
  const listed = useDeferredValue(visited ? props : null, null);
  return listed && <Lists {...listed} />;
}

const Lists = memo(function Lists({ library, analysis }: UnderGraphProps): ReactElement {
  const { figure, results } = analysis;
  return (
    <>
      {figure.kind === 'university' ? (
        <WeightedList library={library} progress={figure.progress} />
      ) : (
        <ResultsTable library={library} analysis={analysis} />
      )}
      <Comments library={library} results={results} />
    </>
  );
});
