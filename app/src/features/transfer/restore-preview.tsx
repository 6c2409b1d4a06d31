import { calendarDate } from '@grade/domain/records/calendar';
import { known } from '@grade/domain/records/fields';
import type { Library } from '@grade/domain/records/library';
import { type AnyRecord, RECORD_TYPES } from '@grade/domain/records/record';
import type { Backup } from '@grade/domain/transfer/backup/backup-file';
import type { RestoreItem, RestorePlan } from '@grade/domain/transfer/backup/plan-restore';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useLibrary } from '../../data/use-workspace';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { Button } from '../../ui/button';
import { Headline } from '../../ui/headline';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Row, TextRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Panel, Section } from '../../ui/section';
import { ShowMore } from '../../ui/show-more';
import { Caption, Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { shortened } from './preview/cell-words';

export interface OpenedBackup {
  readonly backup: Backup;
  readonly plan: RestorePlan;
  /** The keys of the differing items that the student wants replaced. */
  readonly replaced: ReadonlySet<string>;
}

interface RestorePreviewProps {
  readonly opened: OpenedBackup;
  readonly onChange: (opened: OpenedBackup | null) => void;
  readonly onRestore: () => void;
}

type Words = TFunction<['transfer', 'settings']>;

const SHOWN_FIELDS = [
  'name',
  'title',
  'date',
  'raw',
  'fullMarks',
  'deviation',
  'grade',
  'comment',
  'overallDeviation',
  'overallGrade',
  'provider',
  'targetScore',
  'note',
] as const;

const typeName = ({ type }: AnyRecord, t: Words): string => t(`settings:type.${known(RECORD_TYPES, type)}`);

function itemName({ head }: RestoreItem, t: Words): string {
  const { name, faculty, title, label, key } = head.data;
  if (head.type === 'preference')
    return t(`restore.preference.${known(['subjectOrder', 'universityOrder', 'pinnedEvent'], String(key))}`);
  return (
    [name, faculty, title, label].filter((part) => typeof part === 'string' && part).join(' ') || typeName(head, t)
  );
}

function itemDifferences({ records }: RestoreItem, library: Library, t: Words): string {
  const word = (value: unknown): string => shortened(String(value ?? '')) || t('differing.blank');
  const lines = records.flatMap(({ saved, current }) => {
    const subject = library.subject.get(String(saved.data.subjectId))?.data.name;
    const fields = SHOWN_FIELDS.filter((field) => (saved.data[field] ?? '') !== (current?.data[field] ?? ''));
    const changes = fields.map(
      (field) => `${t(`field.${field}`)}: ${word(current?.data[field])} → ${word(saved.data[field])}`,
    );
    return (changes.length > 0 ? changes : [t('restore.differs', { type: typeName(saved, t) })]).map((line) =>
      subject ? `${subject} ${line}` : line,
    );
  });
  return [...new Set(lines)].join('\n');
}

export function RestorePreview({ opened, onChange, onRestore }: RestorePreviewProps): ReactElement {
  const { t } = useTranslation(['transfer', 'settings']);
  const library = useLibrary();
  const { backup, plan, replaced } = opened;
  const date = formatDate(calendarDate(new Date(backup.exportedAt)), useLanguage());
  const replace = (keys: readonly string[]): void => onChange({ ...opened, replaced: new Set(keys) });
  const addedByType = new Map<string, number>();
  for (const { head } of plan.added) addedByType.set(typeName(head, t), (addedByType.get(typeName(head, t)) ?? 0) + 1);
  const footer = (
    <Button
      grow
      kind="primary"
      label={t('restore.restore')}
      disabled={plan.added.length + replaced.size === 0}
      onPress={onRestore}
    />
  );

  return (
    <Screen title={t('restore.title')} footer={footer} onBack={() => onChange(null)}>
      <Panel>
        <Caption>{t('restore.madeOn', { date })}</Caption>
        <Headline value={String(plan.added.length)} suffix={t('restore.added', { count: plan.added.length })} />
        <Text>{t('restore.nothingRemoved')}</Text>
      </Panel>
      {plan.added.length + plan.differing.length === 0 && <Notice message={t('restore.nothingNew')} />}
      {plan.differing.length > 0 && (
        <Section title={t('restore.differingTitle')} padded>
          <Caption>{t('restore.differingHint')}</Caption>
          {plan.differing.length > 1 && (
            <Toggle
              label={t('restore.replaceAll')}
              value={replaced.size === plan.differing.length}
              onChange={(all) => replace(all ? plan.differing.map(({ key }) => key) : [])}
            />
          )}
          <Stack gap="none">
            <ShowMore items={plan.differing} first={10}>
              {(item) => (
                <Row key={item.key}>
                  <Stack grow>
                    <Toggle
                      label={itemName(item, t)}
                      hint={item.head.type === 'preference' ? undefined : itemDifferences(item, library, t)}
                      value={replaced.has(item.key)}
                      onChange={(on) =>
                        replace(on ? [...replaced, item.key] : [...replaced].filter((key) => key !== item.key))
                      }
                    />
                  </Stack>
                </Row>
              )}
            </ShowMore>
          </Stack>
        </Section>
      )}
      {plan.added.length > 0 && (
        <Section title={t('restore.addedTitle')}>
          {[...addedByType].map(([type, count]) => (
            <TextRow key={type} title={type} value={String(count)} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
