// npm runs this for `npm pack` and for a git URL, which both need dist/. It also runs it after
// installing a checkout's dependencies, which does not: the npm scripts build when they need to.
import { execFileSync } from 'node:child_process';
import { relative } from 'node:path';

const { INIT_CWD = '.', npm_command, npm_config_global, _PACOTE_NO_PREPARE_ } = process.env;
const isGlobal = npm_config_global === 'true';
const isInCheckout = !relative('.', INIT_CWD).startsWith('..') && !isGlobal;

// npm then installs its own temporary clone globally too, over the package that it is unpacking.
if (isGlobal && _PACOTE_NO_PREPARE_) {
  console.error(
    'npm cannot build a git URL during a global install. Run "npm pack <git URL>", and install the .tgz that it writes.',
  );
  process.exit(1);
}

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
