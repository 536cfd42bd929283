// Installs the dependencies when they are missing or older than the lockfile.
import { spawnSync } from 'node:child_process';
import { statSync } from 'node:fs';

const changedAt = path => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const installedAt = changedAt('node_modules/.package-lock.json');

if (installedAt < changedAt('package-lock.json')) {
  console.error('Installing. SQLite may have to compile, which takes about two minutes.');
  const command = installedAt ? ['install', '--no-save'] : ['ci'];
  const { status } = spawnSync(
    process.execPath,
    [process.env.npm_execpath, ...command, '--include=dev', '--foreground-scripts'],
    { stdio: 'inherit' },
  );
  process.exit(status ?? 1);
}
