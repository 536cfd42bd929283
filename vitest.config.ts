import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { projects: ['{server,app,e2e}/vitest.*config.{ts,mts}'] } });
