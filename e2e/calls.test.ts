import { CALL_LIMITS } from '@caregiver-alerts/contract';
import { expect, test } from 'vitest';
import { button, expectAccessible, seeText, signIn, startWebWing } from './support';
import { placeCall, soundReceived, WITH_MICROPHONE } from './support/talk';

const callScreen = page => page.getByTestId('call-screen').filter({ visible: true });
const isSending = page => page.evaluate(() => window.peers.at(-1).getSenders()[0].track.enabled);

const startTwoPhones = async (bensOptions = WITH_MICROPHONE) => {
  const wing = await startWebWing();
  const anas = await signIn(wing.home.url, wing.ana, WITH_MICROPHONE);
  const bens = await signIn(wing.home.url, wing.ben, bensOptions);
  await wing.home.settle();
  return { ...wing, anas, bens };
};

const connect = async (anas, bens) => {
  await placeCall(anas, 'Ben');
  await button(bens, 'Accept').click();
  for (const page of [anas, bens]) await seeText(callScreen(page), /^Connected$/);
};

test('9: a call shows an incoming screen, and on Accept each end receives audio', async () => {
  const { anas, bens } = await startTwoPhones();

  await placeCall(anas, 'Ben');
  await seeText(callScreen(bens), 'Incoming call');
  await seeText(callScreen(bens), 'Ana');
  await expectAccessible(bens, 'an incoming call');
  await button(bens, 'Accept').click();

  for (const page of [anas, bens]) {
    await seeText(callScreen(page), /^Connected$/);
    await expect.poll(() => soundReceived(page)).toBeGreaterThan(0);
  }
  await expectAccessible(anas, 'a call');
  await anas.getByRole('switch', { name: 'Mute' }).check();
  expect([await isSending(anas), await isSending(bens)]).toEqual([false, true]);

  await button(bens, 'Hang up').click();
  await anas.getByRole('heading', { name: 'Address Book' }).waitFor();
  for (const page of [anas, bens]) {
    await callScreen(page).waitFor({ state: 'hidden' });
    expect(await page.evaluate(() => window.peers.at(-1).connectionState)).toBe('closed');
  }
});

test('unreachable, declined, unanswered and busy each say so', async () => {
  const { home, cleo, dev, anas, bens } = await startTwoPhones();
  const expectOutcome = async words => {
    await seeText(callScreen(anas), words);
    await button(anas, 'Close').click();
  };

  await placeCall(anas, 'Cleo');
  await expectOutcome('Unreachable');

  await placeCall(anas, 'Ben');
  await button(bens, 'Decline').click();
  await expectOutcome('Declined');

  await placeCall(anas, 'Ben');
  await seeText(bens, 'Incoming call');
  await home.advance((CALL_LIMITS.ringSec + 2) * 1000);
  await expectOutcome('No answer');
  await seeText(bens, 'Missed call from Ana.');

  const [cleos, devs] = [await cleo.connect(), await dev.connect()];
  await cleos.socket.emitWithAck('call:invite', { calleeId: dev.id });
  await devs.expect('call:invite');
  await placeCall(anas, 'Cleo');
  await expectOutcome('Busy');
});

test('an alert shows and sounds during a call, and can be taken without hanging up', async () => {
  const { home, edith, ana, anas, bens } = await startTwoPhones();
  await connect(anas, bens);
  await anas.evaluate(() => {
    window.tonesStarted = 0;
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (...args) {
      window.tonesStarted++;
      start.apply(this, args);
    };
  });

  const id = await home.press(edith);
  await expect.poll(() => anas.evaluate(() => window.tonesStarted)).toBeGreaterThan(0);
  await callScreen(anas)
    .getByRole('button', { name: /Room 204 · Pendant/ })
    .click();
  await button(anas, 'Take Room 204').click();
  await expect.poll(async () => (await ana.alert(id)).ownerId).toBe(ana.id);

  const before = await soundReceived(anas);
  await expect.poll(() => soundReceived(anas)).toBeGreaterThan(before);
  await expectAccessible(anas, 'Activity during a call');
  await anas.getByTestId('call-bar').getByText('Ben').click();
  await seeText(callScreen(anas), /^Connected$/);

  await bens.close();
  await seeText(callScreen(anas), 'Call lost');
});

test('a locked phone takes a call without unlocking, and its other phone stops ringing', async () => {
  const prepare = async page => {
    await WITH_MICROPHONE.prepare(page);
    await page.clock.install();
  };
  const { home, ben, edith, anas, bens } = await startTwoPhones({ ...WITH_MICROPHONE, prepare });
  const spare = await signIn(home.url, ben);
  await bens.clock.fastForward('15:30');
  await bens.getByTestId('lock-screen').waitFor();
  await seeText(bens.getByTestId('activity-strip'), 'On duty');
  await home.settle();

  await placeCall(anas, 'Ben');
  await seeText(spare, 'Incoming call');
  await button(bens, 'Accept').click();
  await seeText(callScreen(bens), /^Connected$/);
  await callScreen(spare).waitFor({ state: 'hidden' });
  expect(await spare.getByText('Missed call').count()).toBe(0);

  await home.press(edith);
  await button(bens, 'Take Room 204').waitFor();
  await button(bens, 'Hang up').click();
  await callScreen(anas).waitFor({ state: 'hidden' });
  expect(await bens.locator('body').innerText()).not.toContain('Edith');
});
