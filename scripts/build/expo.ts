import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { APP } from './paths';

const CLI = createRequire(`${APP}/`).resolve('expo/bin/cli');

/** Starts Expo's command line with its calls to Expo's servers switched off. */
export function startExpo(args: readonly string[], env: NodeJS.ProcessEnv = {}, cwd = APP): ChildProcess {
  return spawn(process.execPath, [CLI, ...args], {
    cwd,
    stdio: ['inherit', 2, 2],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpo(args: readonly string[], cwd = APP): Promise<void> {
  const [code] = await once(startExpo(args, { CI: '1' }, cwd), 'exit');
  if (code !== 0) throw new Error(`expo ${args[0]} failed`);
}
