import { execFile } from 'node:child_process';

interface Finished {
  readonly code: number | string;
  readonly stdout: string;
  readonly stderr: string;
}

/** Runs a program to its end, whatever its exit code, and never on the operator's own database. */
export function runCommand(
  file: string,
  args: readonly string[],
  settings: NodeJS.ProcessEnv = {},
  cwd?: string,
): Promise<Finished> {
  const env = { ...process.env, DATABASE_URL: '', ...settings };
  return new Promise((resolve) => {
    execFile(file, args, { env, cwd }, (error, stdout, stderr) =>
      resolve({ code: error?.signal ?? error?.code ?? 0, stdout, stderr }),
    );
  });
}
