import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const root = join(import.meta.dirname, '../..');

export const webDir = join(root, 'dist/web');

/** Runs once before the browser tests, and builds only what has changed. */
export const setup = () => {
  execFileSync(process.execPath, ['scripts/build.js'], { cwd: root, stdio: 'inherit' });
};
