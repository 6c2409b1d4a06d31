import { execFileSync } from 'node:child_process';
import { ROOT } from '../../../scripts/build/paths';

// biome-ignore lint/style/noDefaultExport: Playwright loads its global set-up by default export.
export default function buildWhatIsStale() {
  if (process.env.SKIP_BUILD) return;
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build.ts'], { cwd: ROOT, stdio: ['ignore', 2, 2] });
}
