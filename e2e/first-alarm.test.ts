import { expect, test } from 'vitest';
import {
  button,
  expectAccessible,
  goOnDuty,
  openPhone,
  seeText,
  signIn,
  startWebWing,
} from './support';
import { startWebDemo } from './support/demo';

const countSounds = page =>
  page.addInitScript(() => {
    window.soundsStarted = 0;
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...args) {
      if (this.context.state === 'running') window.soundsStarted++;
      start.apply(this, args);
    };
  });

/** Keeps what the page shows as a notification, and makes it believe that it is behind a window. */
const catchNotifications = page =>
  page.addInitScript(() => {
    window.shown = [];
    document.hasFocus = () => false;
    window.Notification = class {
      static permission = 'granted';
      constructor(title, { body }) {
        window.shown.push(Object.assign(this, { title, body }));
      }
      close() {}
    };
  });

test('a newcomer to the demo hears a first alarm in three taps', async () => {
  const demo = await startWebDemo();
  const page = await openPhone(demo.url, { prepare: countSounds });
  await button(page, /Ana Solano/).waitFor();
  await expectAccessible(page, "the demo's Sign-in");

  await button(page, /Ana Solano/).click();
  await goOnDuty(page);
  expect(await page.evaluate('soundsStarted')).toBe(0);
  await page
    .getByTestId(/^demo-device-/)
    .first()
    .click();

  await seeText(page.getByTestId(/^alert-row-/), 'Edith Quill');
  await expect.poll(() => page.evaluate('soundsStarted')).toBeGreaterThan(0);
  await expectAccessible(page, "the demo's Activity");
});

test('a tap on a notification opens its alert, over any screen', async () => {
  const { home, edith, ana } = await startWebWing();
  const page = await signIn(home.url, ana, { prepare: catchNotifications });
  expect(await page.getByTestId('demo-panel').count()).toBe(0);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await home.press(edith);
  await expect.poll(() => page.evaluate('shown[0]?.title')).toBe('Pendant · Room 204');

  await page.evaluate('shown[0].onclick()');

  await seeText(page.getByTestId('alert-summary'), 'Edith Quillfeather');
});

test('a red banner stays on Activity while notifications are denied', async () => {
  const { home, ana } = await startWebWing();
  const page = await signIn(home.url, ana, { permissions: [] });
  const banner = page.getByRole('alert').filter({ hasText: 'Notifications are blocked' });
  await banner.waitFor();

  await page.context().grantPermissions(['notifications']);
  await banner.getByRole('button').click();
  await banner.waitFor({ state: 'detached' });
});
