import { analyse } from '@grade/domain/progress/analysis';
import type { Library } from '@grade/domain/records/library';
import { liveRecord } from '@grade/domain/records/select';
import { type ViewParams, viewOfParams } from '../view-params';
import type { Wording } from '../wording';
import { analysisCard } from './analysis-card';
import type { Card } from './card';
import { planCard } from './plan-card';
import { resultCard } from './result-card';

export interface ShareParams extends ViewParams {
  of: 'analysis' | 'result' | 'plan';
  /** For a plan, which is drawn as it was last saved, its base result. */
  resultId?: string;
  /** Only for a plan of the second stage: the common-test result that it is added to. */
  commonId?: string;
}

/** Null when what the address names is gone, or has no figures. */
export function cardFor(library: Library, params: ShareParams, wording: Wording): Card | null {
  const result = liveRecord(library.result, params.resultId);
  const university = liveRecord(library.university, params.universityId);
  switch (params.of) {
    case 'result':
      return result ? resultCard(library, result, wording) : null;
    case 'plan':
      return result && university ? planCard(library, university, result, params.commonId, wording) : null;
    default:
      return analysisCard(library, analyse(library, viewOfParams(library, params)), wording);
  }
}
