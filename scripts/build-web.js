// Exports the app for the browser into dist/web, with small fonts and precompressed files.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import subsetFont from 'subset-font';

const root = join(import.meta.dirname, '..');
const appFolder = join(root, 'app');
const target = join(root, 'dist', 'web');
// Built aside and then moved, so that a failed build leaves the last good one in place.
const draft = `${target}-draft`;
const requireFromApp = createRequire(join(appFolder, 'package.json'));

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|wav)$/;

/** Latin with its extensions and Vietnamese, and punctuation. Other scripts get the system's font. */
const TEXT_RANGES = [
  [0x20, 0x24f],
  [0x2bb, 0x2bc],
  [0x300, 0x323],
  [0x1ea0, 0x1ef9],
  [0x2010, 0x2027],
];

const textCharacters = () =>
  TEXT_RANGES.map(([first, last]) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index)),
  ).join('');

const iconCharacters = async () => {
  const glyphs = requireFromApp(
    '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json',
  );
  const list = await readFile(join(appFolder, 'src/config/icons.ts'), 'utf8');
  const names = [...list.matchAll(/^ +'([\w-]+)',$/gm)].map(([, name]) => name);
  return String.fromCodePoint(...names.map(name => glyphs[name]));
};

const exportApp = () =>
  execFileSync(
    process.execPath,
    [requireFromApp.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', draft],
    {
      cwd: appFolder,
      stdio: 'inherit',
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );

const shrinkFont = async (file, scripts) => {
  const isIcons = basename(file).startsWith('MaterialDesignIcons');
  const characters = isIcons ? await iconCharacters() : textCharacters();
  const subset = await subsetFont(await readFile(file), characters);
  await writeFile(file, subset);
  // The file is named for the whole font and cached for good, so its address has to name the subset.
  const name = basename(file);
  const address = `${name}?${createHash('sha256').update(subset).digest('hex').slice(0, 12)}`;
  for (const script of scripts) {
    await writeFile(script, (await readFile(script, 'utf8')).replaceAll(name, address));
  }
};

const precompress = async file => {
  const content = await readFile(file);
  await Promise.all([
    promisify(brotliCompress)(content).then(packed => writeFile(`${file}.br`, packed)),
    promisify(gzip)(content, { level: 9 }).then(packed => writeFile(`${file}.gz`, packed)),
  ]);
};

await mkdir(dirname(draft), { recursive: true });
exportApp();
const files = (await readdir(draft, { recursive: true })).map(file => join(draft, file));
const scripts = files.filter(file => file.endsWith('.js'));
for (const font of files.filter(file => file.endsWith('.ttf'))) await shrinkFont(font, scripts);
await Promise.all(files.filter(file => COMPRESSIBLE.test(file)).map(precompress));
await rm(target, { recursive: true, force: true });
await rename(draft, target);
