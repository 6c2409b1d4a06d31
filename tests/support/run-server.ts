import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { SERVER_ENTRY } from '../../scripts/build/paths';

export interface RunningServer {
  readonly url: string;
  readonly dataDir: string;
  readonly pid: number;
  /** All that it has written to standard output. */
  output(): string;
  /** Sends SIGTERM, and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** The built server in a process of its own, on a free port and an empty database that goes when it stops. */
export async function runServer(settings: NodeJS.ProcessEnv = {}, entry = SERVER_ENTRY): Promise<RunningServer> {
  const dataDir = mkdtempSync(join(tmpdir(), 'grade-management-'));
  const { DATABASE_URL: _neverTheOperatorsOwn, ...inherited } = process.env;
  const child = spawn(process.execPath, [entry], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...inherited, HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, LOG_LEVEL: 'error', ...settings },
  });
  const exited = once(child, 'close');
  const lines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      lines.push(line);
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error('The server stopped before it listened')));
  });

  async function stop(): Promise<number | null> {
    child.kill();
    const [code] = await exited;
    rmSync(dataDir, { recursive: true, force: true });
    return code;
  }
  return { url, dataDir, pid: child.pid as number, output: () => lines.join('\n'), stop };
}
