import type { AnyRecord } from '@grade/domain/records/record';

export const TABS = {
  Home: '/',
  Results: '/results',
  Universities: '/universities',
  Analysis: '/analysis',
  Settings: '/settings',
};

/** The address of every signed-in screen, for a student with these records. */
export function screenAddresses(records: readonly AnyRecord[]): Record<string, string> {
  const idOf = (type: string): string => records.find((record) => record.type === type)!.id;
  const mock = records.find(({ data }) => data.examType === 'choiceMock')!.id;
  return {
    ...TABS,
    'Subject Setup': '/subjects',
    'Paper picker': '/subjects/papers?set=science',
    'Subject editor': `/subjects/edit/${idOf('subject')}`,
    'New result': '/results/edit',
    'Result Editor': `/results/edit/${mock}`,
    'Result Detail': `/results/view/${mock}`,
    Scan: '/results/scan',
    'New university': '/universities/new',
    'University Editor': `/universities/edit/${idOf('university')}`,
    'Receive a table': '/universities/receive',
    Comparison: '/universities/compare',
    'Pass Simulation': '/simulation',
    'Share preview': `/share/result?resultId=${mock}`,
    Countdowns: '/countdowns',
    'Event editor': `/countdowns/edit/${idOf('countdownEvent')}`,
    'Recently deleted': '/settings/deleted',
    Import: '/import',
    Export: '/export',
  };
}
