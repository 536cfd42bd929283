import { expect, test } from 'vitest';
import { button, expectAccessible, seeText, signIn, startWebWing } from './support';

test('the lock hides names, still shows room and type, allows Take, and keeps typed notes', async () => {
  const { home, east, edith, ana } = await startWebWing();
  const page = await signIn(home.url, ana, { prepare: phone => phone.clock.install() });
  await home.press(edith);
  await button(page, 'Take Room 204').click();
  await button(page, 'Close Room 204').click();
  await page.getByLabel('Notes').fill('Edith slipped');

  await page.clock.fastForward('15:30');
  const lock = page.getByTestId('lock-screen');
  await lock.waitFor();
  const id = await home.press(await home.addResident(east, { firstName: 'Otis', room: '311' }), {
    type: 'fall',
  });

  await seeText(lock, 'Room 311');
  await seeText(lock, 'Fall');
  expect(await page.locator('body').innerText()).not.toMatch(/Edith|Otis|Quillfeather/);
  expect(await page.getByLabel('Notes').isVisible()).toBe(false);
  await expectAccessible(page, 'the lock screen');
  await button(page, 'Take Room 311').click();
  await expect.poll(async () => (await ana.alert(id)).ownerId).toBe(ana.id);

  await button(page, 'Show names').click();
  await seeText(page, 'Edith Quillfeather');
  expect(await page.getByLabel('Notes').inputValue()).toBe('Edith slipped');
});
