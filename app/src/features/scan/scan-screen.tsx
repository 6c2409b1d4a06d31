import { usualExamType } from '@grade/domain/records/result-form';
import { scannedDraftKey } from '@grade/domain/records/scanned-result';
import { confirmReview, type Review } from '@grade/domain/review/confirm-review';
import { reviewLines } from '@grade/domain/review/review-line';
import { type NavigationAction, StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { newId } from '../../platform/new-id';
import type { Photo } from '../../platform/photos';
import { Button } from '../../ui/button';
import { Confirm } from '../../ui/dialog';
import type { RouteProps } from '../../ui/route';
import { Screen } from '../../ui/screen';
import { Panel } from '../../ui/section';
import { Caption, Text } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { PhotoButtons } from './photo-buttons';
import { ReviewScreen } from './review-screen';
import { useScanner } from './use-scanner';

/** The photos live only in this screen's state, so they are gone when it closes. */
export function ScanScreen({ route }: RouteProps<'Scan'>): ReactElement {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const language = useLanguage();
  const { library, drafts, write } = useWorkspace();
  const save = useSave();
  const { resultId, examType = usualExamType(library.getState()) } = route.params ?? {};
  const [photos, setPhotos] = useState<readonly Photo[]>([]);
  const [review, setReview] = useState<Review>({ examType, resultId, name: null, date: null, lines: [] });
  const [leaving, setLeaving] = useState<NavigationAction>();

  const scanner = useScanner((photo, { lines, examName, examDate }) => {
    setPhotos([...photos, photo]);
    setReview((before) => ({
      ...before,
      name: before.name ?? examName ?? null,
      date: before.date ?? examDate ?? null,
      lines: [...before.lines, ...reviewLines(library.getState(), lines, photos.length)],
    }));
  });

  // Back to the editor that opened this screen, or else into a new one.
  const toEditor = StackActions.popTo('ResultEditor', resultId ? { id: resultId } : undefined);
  usePreventRemove(photos.length > 0, ({ data: { action } }) =>
    action.type === toEditor.type ? navigation.dispatch(action) : setLeaving(action),
  );

  async function confirm(): Promise<void> {
    const { changes, scanned } = confirmReview(library.getState(), review, language, newId);
    const handOver = async (): Promise<void> => {
      await write(changes);
      await drafts.save(scannedDraftKey(resultId), scanned);
    };
    if (await save(handOver)) navigation.dispatch(toEditor);
  }

  if (photos.length === 0) {
    return (
      <Screen title={t('title')}>
        <Panel>
          <Text size="title" bold>
            {t('intro')}
          </Text>
          <Caption>{t('privacy')}</Caption>
        </Panel>
        <PhotoButtons main scanner={scanner} />
        <Button
          kind={scanner.sources.length > 0 ? 'plain' : 'primary'}
          label={t('byHand')}
          onPress={() => navigation.dispatch(toEditor)}
        />
      </Screen>
    );
  }
  return (
    <>
      <ReviewScreen review={review} photos={photos} scanner={scanner} onChange={setReview} onConfirm={confirm} />
      {leaving && (
        <Confirm
          destructive
          title={t('leaveQuestion')}
          message={t('leaveMessage')}
          confirmLabel={t('leave')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}
