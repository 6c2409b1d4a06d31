import { type AnalysisView, VIEW_KINDS } from '@grade/domain/progress/analysis';
import { providerKey } from '@grade/domain/progress/analysis-filter';
import { known } from '@grade/domain/records/fields';
import type { Library } from '@grade/domain/records/library';
import { EXAM_TYPES } from '@grade/domain/records/result';
import { allResults } from '@grade/domain/records/select';

/** An analysis view as it travels in a web address. */
export interface ViewParams {
  kind?: string;
  measure?: string;
  examType?: string;
  /** A result of the chosen provider: its name would stay in the browser's history. */
  providerOf?: string;
  subjectIds?: string;
  universityId?: string;
  everything?: string;
}

export function paramsOfView(library: Library, view: AnalysisView): ViewParams {
  const params: ViewParams = {
    kind: view.kind,
    measure: view.measure,
    examType: view.examType,
    providerOf: view.provider && allResults(library).find((result) => providerKey(result) === view.provider)?.id,
    subjectIds: view.subjectIds?.join('_'),
    universityId: view.universityId,
    everything: view.everything ? 'yes' : undefined,
  };
  return Object.fromEntries(Object.entries(params).filter(([, value]) => value));
}

export function viewOfParams(library: Library, params: ViewParams): AnalysisView {
  const ofProvider = library.result.get(params.providerOf ?? '');
  return {
    kind: VIEW_KINDS.find((kind) => kind === params.kind) ?? 'total',
    measure: params.measure === 'deviation' ? 'deviation' : 'percent',
    examType: params.examType ? known(EXAM_TYPES, params.examType) : undefined,
    provider: ofProvider && providerKey(ofProvider),
    // An address that repeats a key gives a list.
    subjectIds: params.subjectIds?.toString().split('_'),
    universityId: params.universityId,
    everything: params.everything === 'yes',
  };
}
