// npm runs this for `npm pack` and for a git URL, which both need dist/. It also runs it after
// installing a checkout's dependencies, which does not: the npm scripts build when they need to.
import { execFileSync } from 'node:child_process';
import { relative } from 'node:path';

const { INIT_CWD = '.', npm_command, npm_config_global, npm_config_location } = process.env;
const isGlobal = npm_config_global === 'true' || npm_config_location === 'global';
const isInCheckout = !relative('.', INIT_CWD).startsWith('..') && !isGlobal;

if (!isInCheckout || ['pack', 'publish'].includes(npm_command)) {
  // These would aim the build's own install at wherever the package is going.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^npm_config_(global|location|prefix|dry_run|allow_scripts)$/.test(name),
    ),
  );
  for (const script of ['scripts/install.js', 'scripts/build.js'])
    execFileSync(process.execPath, [script], { env, stdio: ['ignore', 2, 2] });
}
