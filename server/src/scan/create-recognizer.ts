import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { ScanResponse } from '@grade/domain/protocol/scan';
import type { ScanJob, ScanOutcome } from './process-messages';
import { ScanError, type ScanRecognizer } from './scan-recognizer';

export interface RecognizerOptions {
  /** A folder with other copies of the PP-OCRv4 weights and their dictionary. */
  readonly modelsDir?: string;
}

/** The scan being read and those that wait. More could not all finish within the timeout. */
export const QUEUE_LENGTH = 6;

interface Queued extends ScanJob {
  readonly settle: (outcome: ScanOutcome) => void;
}

const failed = (message: string): ScanOutcome => ({ failure: 'failed', message });

/** Reads one photo at a time in a child process, since only killing a process stops a running network. */
export function createRecognizer({ modelsDir }: RecognizerOptions): ScanRecognizer {
  const queue: Queued[] = [];
  let child: ChildProcess | undefined;
  let closed = false;

  function startFirst(): void {
    const [first] = queue;
    if (!first) return;
    if (!child) {
      const started = startProcess(modelsDir);
      const end = (outcome: ScanOutcome): void => {
        if (child !== started) return;
        if ('failure' in outcome && outcome.failure === 'failed') stop();
        if (queue[0]) finish(queue[0], outcome);
      };
      started.on('message', end);
      started.on('error', (error) => end(failed(`The recogniser could not run: ${error.message}`)));
      started.on('exit', (code, signal) => end(failed(`The recogniser ended with ${signal ?? `code ${code}`}.`)));
      child = started;
    }
    child.send({ image: first.image, subjects: first.subjects } satisfies ScanJob);
  }

  function stop(): void {
    child?.kill('SIGKILL');
    child = undefined;
  }

  function finish(job: Queued, outcome: ScanOutcome): void {
    const wasFirst = queue[0] === job;
    queue.splice(queue.indexOf(job), 1);
    job.settle(outcome);
    if (wasFirst) startFirst();
  }

  return {
    recognize: (image, subjects, signal) =>
      new Promise<ScanResponse>((resolve, reject) => {
        if (closed || signal.aborted) throw new ScanError('failed', 'The scan was stopped.');
        if (queue.length >= QUEUE_LENGTH) throw new ScanError('busy', 'Too many scans are waiting.');
        const abort = (): void => {
          if (queue[0] === job) stop();
          finish(job, failed('The scan was stopped.'));
        };
        const job: Queued = {
          image,
          subjects,
          settle(outcome) {
            signal.removeEventListener('abort', abort);
            if ('response' in outcome) resolve(outcome.response);
            else reject(new ScanError(outcome.failure, outcome.message));
          },
        };
        signal.addEventListener('abort', abort);
        if (queue.push(job) === 1) startFirst();
      }),

    async close() {
      closed = true;
      const exited = child && once(child, 'exit');
      stop();
      for (const job of queue.splice(0)) job.settle(failed('The server is closing.'));
      await exited;
    },
  };
}

function startProcess(modelsDir: string | undefined): ChildProcess {
  const extension = extname(fileURLToPath(import.meta.url));
  const loader =
    extension === '.ts' ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href] : [];
  return fork(new URL(`./recognizer-process${extension}`, import.meta.url), modelsDir ? [modelsDir] : [], {
    execArgv: loader,
    // Left alone, glibc keeps a pool for each thread and holds on to freed images, which costs 100 MB.
    env: { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: String(2 ** 21), ...process.env },
    serialization: 'advanced',
    // The libraries print what they fail on, and nothing of a photo may reach a log.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
}
