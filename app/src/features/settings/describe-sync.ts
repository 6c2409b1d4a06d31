import type { TFunction } from 'i18next';
import type { SyncStatus } from '../../data/sync/create-sync';

interface SyncWords {
  readonly headline: string;
  readonly why?: string;
  readonly mood: 'done' | 'busy' | 'offline' | 'trouble';
}

const NO_ANSWER = ['offline', 'unreachable', 'timeout'];

/** A poll that is under way changes nothing here, or the headline would flicker every ten seconds. */
export function describeSync(status: SyncStatus, t: TFunction<'settings'>): SyncWords {
  const { online, problem } = status;
  const waiting = t('sync.waiting', { count: status.waiting });

  if (!online || NO_ANSWER.includes(problem ?? '')) {
    const why = t(online && problem !== 'offline' ? 'sync.why.unreachable' : 'sync.why.offline');
    return { headline: t('sync.offline', { waiting }), why, mood: 'offline' };
  }
  if (problem) {
    const why = t(problem === 'storage' ? 'sync.why.storage' : 'sync.why.other');
    return { headline: t('sync.failed', { waiting }), why, mood: 'trouble' };
  }
  if (status.waiting > 0) return { headline: waiting, mood: 'busy' };
  if (status.rejected > 0) return { headline: t('sync.someRejected'), mood: 'trouble' };
  if (status.lastSyncAt === null) return { headline: t('sync.starting'), mood: 'busy' };
  return { headline: t('sync.synced'), mood: 'done' };
}
