import { SCAN_TIMEOUT_MS, type ScanResponse, scanResponseSchema } from '@grade/domain/protocol/scan';
import { activeSubjects } from '@grade/domain/records/select';
import { useEffect, useRef, useState } from 'react';
import { checkedAnswer, hasCode } from '../../data/api';
import { useSession } from '../../data/use-accounts';
import { useIsForeground } from '../../platform/foreground';
import { useIsOnline } from '../../platform/network';
import { getPhoto, isLibraryDenied, type Photo, type PhotoSource } from '../../platform/photos';

export type Trouble = 'offline' | 'unreadable' | 'limit' | 'busy' | 'cameraDenied' | 'libraryDenied' | 'bothDenied';

export interface Scanner {
  readonly reading: boolean;
  readonly trouble: Trouble | null;
  /** Where a photo can come from now. */
  readonly sources: readonly PhotoSource[];
  scan(source: PhotoSource): Promise<void>;
  cancel(): void;
}

/** The server's limit, and time to send the photo over a slow link. */
const WAIT_MS = SCAN_TIMEOUT_MS + 25_000;
const SOURCES: readonly PhotoSource[] = ['camera', 'library'];

function troubleOf(error: unknown): Trouble {
  if (hasCode(error, 'offline', 'unreachable', 'timeout')) return 'offline';
  if (hasCode(error, 'scan_limit')) return 'limit';
  return hasCode(error, 'scan_busy', 'unavailable') ? 'busy' : 'unreadable';
}

export function useScanner(onRead: (photo: Photo, response: ScanResponse) => void): Scanner {
  const { request, workspace } = useSession();
  const online = useIsOnline();
  const [reading, setReading] = useState(false);
  const [failure, setFailure] = useState<Trouble | null>(null);
  const [denied, setDenied] = useState<readonly PhotoSource[]>([]);
  const running = useRef<AbortController>(undefined);

  // The student goes on correcting the first page while a second is read.
  const latestOnRead = useRef(onRead);
  useEffect(() => {
    latestOnRead.current = onRead;
  });
  useEffect(() => () => running.current?.abort(), []);
  // The student may be back from system settings with a permission granted.
  useEffect(() => useIsForeground.subscribe((active) => active && setDenied([])), []);

  async function scan(source: PhotoSource): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    running.current = controller;
    setFailure(null);
    try {
      const photo = await getPhoto(source, () => setReading(true));
      if (photo === 'denied') {
        const refused: PhotoSource[] = (await isLibraryDenied()) ? [source, 'library'] : [source];
        setDenied((before) => [...before, ...refused]);
      } else if (photo) {
        const subjects = activeSubjects(workspace.library.getState()).map(({ data }) => data.name);
        const answer = await request('/scan', { body: { image: photo.base64, subjects }, timeoutMs: WAIT_MS, signal });
        latestOnRead.current(photo, checkedAnswer(scanResponseSchema, answer));
      }
    } catch (error) {
      if (!signal.aborted) setFailure(troubleOf(error));
    } finally {
      if (running.current === controller) setReading(false);
    }
  }

  function cancel(): void {
    running.current?.abort();
    setReading(false);
  }

  const allowed = SOURCES.filter((source) => !denied.includes(source));
  const refusal = allowed.length === 0 ? 'bothDenied' : denied[0] && (`${denied[0]}Denied` as const);
  return {
    reading,
    scan,
    cancel,
    sources: online ? allowed : [],
    trouble: online ? (failure ?? refusal ?? null) : 'offline',
  };
}
