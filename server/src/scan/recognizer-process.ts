import { getPriority, setPriority } from 'node:os';
import { openJapaneseReader } from './ocr/japanese-reader';
import { openPaddleModels } from './ocr/paddle-models';
import type { ScanJob, ScanOutcome } from './process-messages';
import { readCard } from './read-card';
import type { Readers } from './read-words';
import { ScanError } from './scan-recognizer';

// Threads take their priority from the one that starts them, so this comes before the readers open.
// Only a little lower than the server's: at 10, other work on the machine starves a scan past its time limit.
setPriority(Math.min(19, getPriority() + 3));

const [modelsDir] = process.argv.slice(2);
let readers: Promise<Readers> | undefined;

async function openReaders(): Promise<Readers> {
  const [paddle, japanese] = await Promise.all([openPaddleModels(modelsDir), openJapaneseReader()]);
  return { paddle, japanese };
}

async function scan({ image, subjects }: ScanJob): Promise<ScanOutcome> {
  try {
    readers ??= openReaders();
    return { response: await readCard(await readers, image, subjects) };
  } catch (error) {
    if (error instanceof ScanError) return { failure: error.failure, message: error.message };
    return { failure: 'failed', message: `The recogniser failed: ${error instanceof Error ? error.message : error}` };
  }
}

process.on('message', async (job: ScanJob) => process.send?.(await scan(job)));
// Ctrl-C and supervisors signal every process of the server, which lets its scans finish and then ends this one.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
