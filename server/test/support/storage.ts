import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createDatabase } from './postgres';

export const temporaryFolder = () => {
  const folder = mkdtempSync(join(tmpdir(), 'alerts-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** An empty database of the kind that this test project runs on. */
export const emptyStorage = async () => {
  const folder = temporaryFolder();
  const postgresUrl = inject('postgresUrl');
  return {
    dataDir: join(folder, 'data'),
    keyFile: join(folder, 'data.key'),
    databaseUrl: postgresUrl && (await createDatabase(postgresUrl)),
  };
};
