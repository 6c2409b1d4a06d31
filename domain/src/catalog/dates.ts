import type { EventKind } from '../records/countdown-event';
import { derivedId } from '../records/ids';
import type { Language } from './papers';

/** A date that is the same for the whole country. */
export interface NationalDate {
  /** Derived, so that two devices that add the same date offline end up with one event. */
  readonly id: string;
  readonly kind: EventKind;
  readonly at: string;
  readonly title: Readonly<Record<Language, string>>;
  /** Few students sit it, so it is offered by itself. */
  readonly optional: boolean;
}

function nationalDate(
  key: string,
  kind: EventKind,
  japanTime: string,
  [ja, en]: readonly [string, string],
  optional = false,
): NationalDate {
  const at = `${japanTime}:00+09:00`;
  return { id: derivedId('countdownEvent', key, at.slice(0, 4)), kind, at, title: { ja, en }, optional };
}

/** For 2027 entry. Where the hour differs by university or is not known, the count runs to the start of the day. */
export const NATIONAL_DATES: readonly NationalDate[] = [
  nationalDate('day1', 'commonTest', '2027-01-16T09:30', ['共通テスト 1日目', 'Common test, day 1']),
  nationalDate('day2', 'commonTest', '2027-01-17T00:00', ['共通テスト 2日目', 'Common test, day 2']),
  nationalDate('makeUp', 'commonTest', '2027-01-23T00:00', ['共通テスト 追試験', 'Common test make-up'], true),
  nationalDate('applyFrom', 'other', '2027-01-25T00:00', ['国公立大 出願開始', 'National applications open']),
  nationalDate('applyBy', 'applicationDeadline', '2027-02-03T00:00', [
    '国公立大 出願最終日',
    'Last day for national applications',
  ]),
  nationalDate('firstRound', 'secondStage', '2027-02-25T00:00', ['前期日程', 'Second stage, first round']),
  nationalDate('lastRound', 'secondStage', '2027-03-12T00:00', ['後期日程', 'Second stage, later round']),
];
