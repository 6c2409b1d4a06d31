// npm runs this before it packs the project or installs it from a git URL, which need a build. It also runs it after
// installing the checkout's own packages, which does not.
import { execSync } from 'node:child_process';

const { npm_command: command, npm_config_global: global, npm_config_local_prefix: project } = process.env;
const packing = command === 'pack' || global === 'true' || project !== process.cwd();

if (packing) execSync('npm run -s build', { stdio: ['ignore', 2, 2] });
