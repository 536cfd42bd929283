import { expect, test } from 'vitest';
import {
  button,
  DESK,
  expectAccessible,
  goOnDuty,
  openAlert,
  openPhone,
  openTab,
  seeText,
  SMALL_PHONE,
  startWebWing,
} from './support';

const LONG_NAME = { firstName: 'Maria-Wilhelmina', lastName: 'Featherstonehaugh-Vandersteenhoven' };

test.for([SMALL_PHONE, DESK])(
  'at $width wide, each alert screen passes axe and fits',
  async viewport => {
    const { home, east, edith, ana, manager } = await startWebWing();
    const page = await openPhone(home.url, { viewport });
    const inspect = async screen => {
      await expectAccessible(page, screen);
      const cutOff = await page
        .getByRole('button')
        .evaluateAll(nodes =>
          nodes
            .filter(node => node.getBoundingClientRect().right > innerWidth)
            .map(node => node.textContent),
        );
      expect(cutOff, `buttons past the edge of ${screen}`).toEqual([]);
    };

    await page.getByLabel('Work e-mail').fill(manager.email);
    await inspect('Sign-in');
    await button(page, 'Send code').click();
    await seeText(page, 'any six digits');
    await inspect('the code step');
    await page.getByRole('textbox', { name: 'Code' }).fill('123456');
    await page.getByRole('checkbox', { name: /East/ }).click();
    await inspect('Duty');
    await goOnDuty(page);
    await inspect('an empty Activity');

    const closed = await home.press(edith);
    await ana.take(closed);
    await ana.close(closed);
    await ana.take(await home.press(edith));
    const id = await home.press(await home.addResident(east, { ...LONG_NAME, room: '12B' }));
    await seeText(page, '1 untaken · 1 in progress');
    await inspect('Activity');

    await openAlert(page, id);
    await page.getByTestId('timeline').waitFor();
    await inspect('Alert Detail');
    await button(page, 'Take Room 12B').click();
    await button(page, 'Release').click();
    await page.getByRole('dialog').waitFor();
    await inspect('a dialog');
    await button(page, 'Cancel').click();
    await button(page, 'Close').click();
    await page.getByLabel('Reason').waitFor();
    await inspect('Close Alert');

    await page.getByTestId('activity-strip').click();
    await openTab(page, 'Me');
    await button(page, 'Play a test alarm').waitFor();
    await inspect('Me');
  },
);
