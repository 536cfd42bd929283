import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, or the first on PATH. Undefined leaves Playwright to use its own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name)))
    .find(existsSync);

/** The flags give calls a microphone, and let two pages reach each other on loopback. */
export const launchChromium = (args: string[] = []) =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--allow-loopback-in-peer-connection', ...args],
  });
