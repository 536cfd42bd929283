import { defineProject } from 'vitest/config';
import { findPostgres } from './test/support/postgres.ts';
import sqlite from './vitest.config.ts';

const isInstalled = findPostgres() !== undefined;
if (!isInstalled) console.warn('PostgreSQL is not installed, so its tests are skipped.');

/** The server's tests again, on PostgreSQL. Those named `.sqlite.` or `.pure.` are not for it. */
export default defineProject({
  ...sqlite,
  test: {
    ...sqlite.test,
    name: 'postgres',
    include: isInstalled ? ['test/**/*.test.ts'] : [],
    exclude: ['**/*.{sqlite,pure}.test.ts'],
    globalSetup: isInstalled
      ? ['test/support/build-server.ts', 'test/support/postgres-setup.ts']
      : [],
  },
});
