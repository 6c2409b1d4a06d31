import type { ScanResponse } from '@grade/domain/protocol/scan';
import { calendarDate } from '@grade/domain/records/calendar';
import { usualExamType } from '@grade/domain/records/result-form';
import { scannedDraftKey } from '@grade/domain/records/scanned-result';
import { confirmReview, type Review } from '@grade/domain/review/confirm-review';
import { type ReviewLine, reviewLines, withoutPage } from '@grade/domain/review/review-line';
import { suggestedExamType } from '@grade/domain/transfer/sheet/exam-type';
import { type NavigationAction, StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useWorkspace } from '../../data/use-workspace';
import { useLanguage } from '../../i18n/language';
import { useTranslation } from '../../i18n/use-translation';
import { newId } from '../../platform/new-id';
import type { Photo } from '../../platform/photos';
import { Button } from '../../ui/button';
import { Confirm } from '../../ui/dialog';
import type { RouteProps } from '../../ui/route';
import { Screen } from '../../ui/screen';
import { Panel } from '../../ui/section';
import { Sketch } from '../../ui/sketch';
import { Caption, Text } from '../../ui/text';
import { useSave } from '../../ui/use-save';
import { PhotoButtons } from './photo-buttons';
import { ReviewScreen } from './review-screen';
import { useScanner } from './use-scanner';

interface Page extends Pick<ScanResponse, 'examName' | 'examDate'> {
  readonly photo: Photo;
}

/** The photos live only in this screen's state, so they are gone when it closes. */
export function ScanScreen({ route }: RouteProps<'Scan'>): ReactElement {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const language = useLanguage();
  const { library, drafts, write } = useWorkspace();
  const save = useSave();
  const { resultId, examType: editorsType } = route.params ?? {};
  const [pages, setPages] = useState<readonly Page[]>([]);
  const [lines, setLines] = useState<readonly ReviewLine[]>([]);
  const usualType = usualExamType(library.getState(), calendarDate(new Date()));
  const [chosenType, setChosenType] = useState(resultId || editorsType !== usualType ? editorsType : undefined);
  const [leaving, setLeaving] = useState<NavigationAction>();

  const name = pages.find(({ examName }) => examName)?.examName ?? null;
  const date = pages.find(({ examDate }) => examDate)?.examDate ?? null;
  // Taken for a mock, a school test would become the base of every university's total.
  const examType = chosenType ?? suggestedExamType(name ?? '') ?? usualType;
  const review: Review = { examType, resultId, name, date, lines };
  const photos = pages.map(({ photo }) => photo);

  const scanner = useScanner((photo, { lines: read, examName, examDate }) => {
    setPages([...pages, { photo, examName, examDate }]);
    setLines([...lines, ...reviewLines(library.getState(), read, pages.length)]);
  });

  function dropPage(page: number): void {
    setPages(pages.filter((_, each) => each !== page));
    setLines(withoutPage(lines, page));
  }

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
          <Sketch of="photo" />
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
      <ReviewScreen
        review={review}
        photos={photos}
        scanner={scanner}
        onLines={setLines}
        onExamType={setChosenType}
        onDropPage={dropPage}
        onConfirm={confirm}
      />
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
