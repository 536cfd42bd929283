import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const usualPlaces = () => [
  ...(process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(folder => NAMES.map(name => join(folder, name))),
  ...['Google Chrome', 'Chromium'].map(name => `/Applications/${name}.app/Contents/MacOS/${name}`),
  ...['PROGRAMFILES', 'PROGRAMFILES(X86)', 'LOCALAPPDATA']
    .flatMap(name => process.env[name] ?? [])
    .map(folder => join(folder, 'Google/Chrome/Application/chrome.exe')),
  chromium.executablePath(),
];

/** CHROMIUM_PATH, an installed Chromium or Chrome, or Playwright's own download. */
export const findChromium = () => process.env.CHROMIUM_PATH || usualPlaces().find(existsSync);

/** The flags give calls a microphone, and let two pages reach each other on loopback. */
export const launchChromium = (args: string[] = []) =>
  chromium.launch({
    executablePath: findChromium(),
    args: ['--use-fake-device-for-media-stream', '--allow-loopback-in-peer-connection', ...args],
  });
