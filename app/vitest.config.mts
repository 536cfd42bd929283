import { join } from 'node:path';
import { defineProject } from 'vitest/config';

const support = (file: string): string => join(import.meta.dirname, 'test/support', file);

export default defineProject({
  resolve: {
    alias: [
      { find: /^@notifee\/react-native$/, replacement: support('notifee-constants.ts') },
      { find: /^react-native$/, replacement: support('react-native.ts') },
    ],
  },
  test: {
    name: 'app',
    include: ['test/**/*.test.ts'],
    setupFiles: ['test/support/sockets.ts'],
    env: { LOG_LEVEL: 'silent' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
