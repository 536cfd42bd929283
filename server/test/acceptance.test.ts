import { expect, test } from 'vitest';
import { startWing } from './support/wing';

test('1: a pendant call is pushed and listed as untaken, with name, type and room', async () => {
  const { home, ana, edith } = await startWing();
  const phone = await ana.connect();

  const id = await home.press(edith);

  const shown = {
    id,
    state: 'untaken',
    residentName: 'Edith Quillfeather',
    type: 'pendant',
    room: '204',
  };
  expect(await phone.expect('alert:new')).toMatchObject([shown]);
  expect((await ana.get('/alerts')).body).toMatchObject([shown]);
});

test('2: of two Takes one wins, and the other is told by whom', async () => {
  const { home, ana, ben, edith } = await startWing();
  const phones = [await ana.connect(), await ben.connect()];
  const id = await home.press(edith);

  const answers = await Promise.all([ana.take(id), ben.take(id)]);

  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  const { ownerName } = won.body;
  expect(['Ana', 'Ben']).toContain(ownerName);
  expect(lost).toMatchObject({
    status: 409,
    body: { message: `Already taken by ${ownerName}`, ownerName },
  });
  for (const phone of phones) {
    expect((await phone.expect('alert:new', 'alert:taken'))[1]).toMatchObject({
      state: 'taken',
      ownerName,
    });
  }
});

test('3: closing needs a reason, and everyone notified hears of it', async () => {
  const { home, ana, ben, edith } = await startWing();
  const phones = [await ana.connect(), await ben.connect()];
  const id = await home.press(edith);
  await ana.take(id);

  expect(await ana.post(`/alerts/${id}/close`, { notes: 'Fine' })).toMatchObject({
    status: 400,
    body: { message: 'A reason is required.' },
  });
  const closed = await ana.close(id, { notes: ' Helped her up. ' });

  expect(closed.body).toMatchObject({
    state: 'closed',
    reasonLabel: 'Assisted',
    notes: 'Helped her up.',
  });
  for (const phone of phones) await phone.expect('alert:new', 'alert:taken', 'alert:closed');
  expect((await ben.get('/alerts')).body).toMatchObject([{ id, state: 'closed' }]);
});

test('4: 130 s untaken brings two loud reminders', async () => {
  const { home, ana, edith } = await startWing();
  const phone = await ana.connect();
  await home.press(edith);

  await home.advance(130_000);

  const [created, ...reminders] = await phone.expect(
    'alert:new',
    'alert:reminder',
    'alert:reminder',
  );
  expect(reminders).toMatchObject(Array(2).fill({ priority: 'normal', state: 'untaken' }));
  const after = alert => Date.parse(alert.lastReminderAt) - Date.parse(created.createdAt);
  expect(reminders.map(after)).toEqual([60_000, 120_000]);
});

test('5: a maintenance alert is repeated every 60 s, whatever the repeat interval', async () => {
  const { home, ana, edith } = await startWing({ repeatIntervalSec: 10 });
  const phone = await ana.connect();
  await home.press(edith, { type: 'maintenance' });

  await home.advance(59_999);
  await phone.expect('alert:new');
  await home.advance(1);

  expect(await phone.expect('alert:reminder')).toMatchObject([{ priority: 'maintenance' }]);
});

test('6: after 180 s untaken, the escalation group is told', async () => {
  const { home, ana, cleo, edith } = await startWing();
  const [own, backup] = [await ana.connect(), await cleo.connect()];
  await home.press(edith);

  await home.advance(179_000);
  await backup.expect();
  await own.expect('alert:new', 'alert:reminder', 'alert:reminder');
  await home.advance(6000);

  const [alert] = await backup.expect('alert:escalated');
  expect(alert.escalationLevel).toBe(1);
  expect(alert.notifiedUserIds).toContain(cleo.id);
  await own.expect('alert:escalated', 'alert:reminder');
});

test('11: one eventId posted twice makes one alert', async () => {
  const { home, ana, edith } = await startWing();
  const phone = await ana.connect();
  const post = { eventId: 'panel-1', deviceId: edith.deviceId, type: 'pendant' };

  const first = await home.feed.post('/feed/alerts', post);
  const second = await home.feed.post('/feed/alerts', post);

  expect([first.status, second.status]).toEqual([201, 200]);
  expect(second.body).toEqual(first.body);
  expect((await ana.get('/alerts')).body).toHaveLength(1);
  await phone.expect('alert:new');
});

test('12: only a manager can list every alert', async () => {
  const { home, cleo, edith } = await startWing();
  const id = await home.press(edith);

  expect((await cleo.get('/alerts?scope=all')).status).toBe(403);
  expect((await cleo.get('/alerts')).body).toEqual([]);
  expect((await home.manager.get('/alerts?scope=all')).body).toMatchObject([{ id }]);
});
