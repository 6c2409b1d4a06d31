import { EXAM_TYPES } from '@grade/domain/records/result';
import { type Review, reviewRows } from '@grade/domain/review/confirm-review';
import { needsLook, type ReviewLine } from '@grade/domain/review/review-line';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLibrary } from '../../data/use-workspace';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import type { Photo } from '../../platform/photos';
import { Button } from '../../ui/button';
import { Stack, useIsWide } from '../../ui/layout';
import { Screen, useScrollProps } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Select } from '../../ui/select';
import { Caption, Text } from '../../ui/text';
import { hideErrorToast, showToast } from '../../ui/toast';
import { space } from '../../ui/tokens';
import { CardPhoto } from './card-photo';
import { DoubtsQuestion } from './doubts-question';
import { PhotoButtons } from './photo-buttons';
import { ReviewRow } from './review-row';
import type { Scanner } from './use-scanner';

interface ReviewScreenProps {
  readonly review: Review;
  readonly photos: readonly Photo[];
  readonly scanner: Scanner;
  onLines(lines: readonly ReviewLine[]): void;
  onExamType(examType: string): void;
  onDropPage(page: number): void;
  onConfirm(): void;
}

const NONE = -1;

export function ReviewScreen(props: ReviewScreenProps): ReactElement {
  const { review, photos, scanner, onLines, onExamType, onDropPage, onConfirm } = props;
  const { t } = useTranslation(['scan', 'common']);
  const library = useLibrary();
  const language = useLanguage();
  const wide = useIsWide();
  const { height } = useWindowDimensions();
  const scrollProps = useScrollProps();
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const [openAt, setOpenAt] = useState(NONE);
  const [asking, setAsking] = useState(false);

  const { lines } = review;
  const rows = reviewRows(library, review);
  const doubts = rows.filter(({ status }) => needsLook(status));
  const page = lines[openAt]?.page ?? photos.length - 1;

  const changed = (at: number, change: Partial<ReviewLine>): ReviewLine[] =>
    lines.map((line, index) => (index === at ? { ...line, ...change } : line));
  const openNext = (among: typeof rows): void =>
    setOpenAt((among.find(({ at }) => at > openAt) ?? among[0])?.at ?? NONE);

  function settle(at: number, change: Partial<ReviewLine>): void {
    const settled = changed(at, change);
    const left = reviewRows(library, { ...review, lines: settled }).filter(({ status }) => needsLook(status));
    onLines(settled);
    hideErrorToast();
    if (!left.some((row) => row.at === at)) openNext(left);
  }

  function scrollTo(row: View): void {
    if (content.current) row.measureLayout(content.current, (_x, y) => scroll.current?.scrollTo({ y: y + space.l }));
  }

  function dropPage(dropped: number): void {
    setOpenAt(NONE);
    hideErrorToast();
    onDropPage(dropped);
  }

  function confirm(): void {
    const clashes = doubts.filter(({ status }) => status === 'clash');
    if (clashes.length > 0) {
      openNext(clashes);
      showToast({ message: t('settleClash'), error: true });
    } else if (doubts.length > 0) setAsking(true);
    else onConfirm();
  }

  // On a phone the photo takes a fifth of the height, which leaves a field in view above the keyboard.
  const photo = (
    <CardPhoto
      photo={photos[page] as Photo}
      page={page + 1}
      line={lines[openAt]}
      frameHeight={Math.round(height * (wide ? 0.7 : 0.2))}
    />
  );
  const footer = (
    <>
      {doubts.length > 0 && <Button grow label={t('nextDoubt')} onPress={() => openNext(doubts)} />}
      <Button grow kind="primary" label={t('confirm')} onPress={confirm} />
    </>
  );

  return (
    <Screen list wide={wide} title={t('review')} pinned={!wide && photo} footer={footer}>
      <View style={styles.columns}>
        {wide && <View style={styles.photo}>{photo}</View>}
        <ScrollView ref={scroll} {...scrollProps} style={styles.lines}>
          <View ref={content} collapsable={false} style={styles.sections}>
            <Stack gap="s">
              {review.name ? <Text bold>{review.name}</Text> : null}
              {review.date ? <Caption>{formatDate(review.date, language)}</Caption> : null}
              <Select
                label={t('examType')}
                options={EXAM_TYPES.map((value) => ({ value, label: t(`common:examType.${value}`) }))}
                value={review.examType}
                onChange={onExamType}
              />
              {doubts.length > 0 && (
                <Text bold tone="under">
                  {t('toCheck', { count: doubts.length })}
                </Text>
              )}
              <Caption>{t('tapHint')}</Caption>
            </Stack>
            {[...photos.keys()].map((number) => (
              <Section
                key={number}
                title={photos.length > 1 ? t('pageLines', { page: number + 1 }) : t('lines')}
                action={
                  <Button
                    kind="plain"
                    label={photos.length > 1 ? t('dropPage', { page: number + 1 }) : t('retake')}
                    onPress={() => dropPage(number)}
                  />
                }
              >
                {rows
                  .filter(({ line }) => line.page === number)
                  .map(({ at, ...row }) => (
                    <ReviewRow
                      key={at}
                      {...row}
                      open={at === openAt}
                      onToggle={() => setOpenAt(at === openAt ? NONE : at)}
                      onOpened={scrollTo}
                      onChange={(change) => onLines(changed(at, change))}
                      onSettle={(change) => settle(at, change)}
                    />
                  ))}
              </Section>
            ))}
            <Section padded title={t('addPage')}>
              <PhotoButtons scanner={scanner} />
            </Section>
          </View>
        </ScrollView>
      </View>
      {asking && <DoubtsQuestion doubts={doubts} onConfirm={onConfirm} onClose={() => setAsking(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: 1120, alignSelf: 'center' },
  photo: { flex: 1, padding: space.l },
  lines: { flex: 1 },
  sections: { gap: space.l },
});
