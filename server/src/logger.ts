import { type DestinationStream, type Logger, pino, stdTimeFunctions } from 'pino';

/** Database and mail errors quote the values that they choked on, so only the kind and the place are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { code } = error as NodeJS.ErrnoException;
  const at = error.stack?.split('\n').flatMap((line) => (line.startsWith('    at ') ? [line.slice(7)] : []));
  return { type: error.constructor.name, code, at, cause: error.cause ? describeError(error.cause) : undefined };
}

/** One JSON object a line, on standard output unless a destination is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: describeError },
    },
    destination,
  );
}
