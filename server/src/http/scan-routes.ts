import { once } from 'node:events';
import { type ScanResponse, scanRequestSchema, scanResponseSchema } from '@grade/domain/protocol/scan';
import { Refusal } from '../refusal';
import { INVALID_PHOTO, mayBePhoto } from '../scan/check-photo';
import { takeScan } from '../scan/quota';
import { ScanError } from '../scan/scan-recognizer';
import { answers } from './route-schema';
import type { Routes } from './services';

const BUSY_RETRY_MS = 5000;

function checkOutput(output: unknown, subjects: readonly string[]): ScanResponse {
  const response = scanResponseSchema.parse(output);
  const unclaimed = new Set(subjects);
  if (response.lines.every(({ subject }) => subject === null || unclaimed.delete(subject))) return response;
  throw new ScanError('failed', 'A line names a subject that was not sent, or that another line names.');
}

function refusalFor(error: unknown): Refusal {
  if (error instanceof ScanError) {
    if (error.failure === 'invalid_image') return new Refusal('invalid_image', error.message);
    if (error.failure === 'busy') return new Refusal('scan_busy', 'Too many scans are waiting.', BUSY_RETRY_MS);
    if (error.failure === 'no_lines') return new Refusal('scan_failed', 'No scores were found in the image.');
  }
  return Object.assign(new Refusal('scan_failed', 'The image could not be read.'), { cause: error });
}

export const scanRoutes: Routes = async (app, { context, recognizer, scanTimeoutMs }) => {
  app.post(
    '/scan',
    { schema: { summary: 'Read a report card', body: scanRequestSchema, response: answers(scanResponseSchema) } },
    async ({ caller, body, raw }, reply) => {
      const image = Buffer.from(body.image, 'base64');
      if (!mayBePhoto(image)) throw new Refusal('invalid_image', INVALID_PHOTO);

      const stop = new AbortController();
      let cancelled = raw.socket.destroyed;
      reply.raw.once('close', () => {
        cancelled = true;
        stop.abort();
      });
      const giveBack = await takeScan(context.query, caller.accountId, context.clock());
      const timer = setTimeout(() => stop.abort(), scanTimeoutMs);

      try {
        if (cancelled) throw new Error('The client has left.');
        // The race holds the time limit even against a recogniser that ignores its signal.
        const output = await Promise.race([
          once(stop.signal, 'abort').then(() => Promise.reject(stop.signal.reason)),
          recognizer.recognize(image, body.subjects, stop.signal),
        ]);
        return checkOutput(output, body.subjects);
      } catch (error) {
        // Work that the student asked for counts, or cancelling at the last moment would be a way round the limit.
        if (cancelled) throw new Refusal('invalid_request', 'The scan was cancelled.');
        if (!(error instanceof ScanError && error.failure === 'no_lines')) await giveBack();
        throw refusalFor(error);
      } finally {
        clearTimeout(timer);
      }
    },
  );
};
