import { EXAM_TYPES } from '@grade/domain/records/result';
import { assumedFullMarks, type Review } from '@grade/domain/review/confirm-review';
import { lineStatus } from '@grade/domain/review/review-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../data/use-workspace';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import type { Photo } from '../../platform/photos';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Select } from '../../ui/select';
import { Caption, Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { CardPhoto } from './card-photo';
import { PhotoButtons } from './photo-buttons';
import { ReviewRow } from './review-row';
import type { Scanner } from './use-scanner';

interface ReviewScreenProps {
  readonly review: Review;
  readonly photos: readonly Photo[];
  readonly scanner: Scanner;
  onChange(review: Review): void;
  onConfirm(): void;
}

export function ReviewScreen({ review, photos, scanner, onChange, onConfirm }: ReviewScreenProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const library = useLibrary();
  const language = useLanguage();
  const [openAt, setOpenAt] = useState(-1);
  const { lines } = review;
  const rows = lines.map((line, at) => {
    const assumed = assumedFullMarks(library, review, line);
    return { at, line, assumed, status: lineStatus(line, lines, assumed) };
  });
  const toCheck = rows.filter(({ status }) => status !== 'read' && status !== 'ignored').length;
  const page = lines[openAt]?.page ?? photos.length - 1;
  const exam = [review.name, review.date && formatDate(review.date, language)].filter(Boolean).join(' · ');

  function confirm(): void {
    const clash = rows.find(({ status }) => status === 'clash');
    if (clash) {
      setOpenAt(clash.at);
      showToast({ message: t('settleClash'), error: true });
    } else onConfirm();
  }

  return (
    <Screen
      title={t('review')}
      pinned={<CardPhoto photo={photos[page] as Photo} page={page + 1} line={lines[openAt]} />}
      footer={<Button grow kind="primary" label={t('confirm')} onPress={confirm} />}
    >
      <Stack gap="s">
        {exam ? <Text bold>{exam}</Text> : null}
        <Select
          label={t('examType')}
          options={EXAM_TYPES.map((value) => ({ value, label: t(`common:examType.${value}`) }))}
          value={review.examType}
          onChange={(examType) => onChange({ ...review, examType })}
        />
        {toCheck > 0 && (
          <Text bold tone="under">
            {t('toCheck', { count: toCheck })}
          </Text>
        )}
        <Caption>{t('tapHint')}</Caption>
      </Stack>
      <Section title={t('lines')}>
        {rows.map(({ at, ...row }) => (
          <ReviewRow
            key={at}
            {...row}
            open={at === openAt}
            onToggle={() => setOpenAt(at === openAt ? -1 : at)}
            onChange={(change) =>
              onChange({ ...review, lines: lines.map((line, index) => (index === at ? { ...line, ...change } : line)) })
            }
          />
        ))}
      </Section>
      <Section padded title={t('addPage')}>
        <PhotoButtons scanner={scanner} />
      </Section>
    </Screen>
  );
}
