// Live reload: the server restarts on a change, and Expo serves the app with fast refresh.
import { spawn } from 'node:child_process';
import { join } from 'node:path';
import { startExpo } from './build/expo';
import { APP, ROOT } from './build/paths';
import { buildSqliteWorker } from './build/sqlite-worker';

const serverPort = process.env.PORT ?? '3000';
const appPort = process.env.APP_PORT ?? '8081';

await buildSqliteWorker(join(APP, 'public'));

const children = [
  spawn(process.execPath, ['--watch', '--import', 'tsx', 'server/src/main.ts'], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PORT: serverPort, CORS_ORIGINS: `http://localhost:${appPort}` },
  }),
  startExpo(['start', '--localhost', '--port', appPort], {
    EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${serverPort}`,
    EXPO_UNSTABLE_HEADLESS: '1',
  }),
];
console.log(`The app reloads live at http://localhost:${appPort}`);

function stop(): void {
  for (const child of children) child.kill();
}
for (const child of children) child.on('exit', stop);
process.on('SIGINT', stop).on('SIGTERM', stop);
