import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const root = join(import.meta.dirname, '../../..');

export const cliFile = join(root, 'dist/cli.js');

/** Runs once before the tests, and builds only if the server has changed. */
export const setup = () => {
  execFileSync(process.execPath, ['scripts/build.js', 'server'], { cwd: root, stdio: 'inherit' });
};
