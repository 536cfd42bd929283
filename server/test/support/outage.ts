import { PULSE_INTERVAL_MS } from '@caregiver-alerts/contract';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { eventually, postCall } from './server-process';

/** The feed is told to try again, and a monitor sees it. Returns the refused event's id. */
export const expectOutage = async ({ home, server, edith }) => {
  const eventId = crypto.randomUUID();
  expect(await postCall(home.feed, edith, eventId)).toMatchObject({
    status: 503,
    body: { message: 'The server cannot store anything right now. Try again.' },
  });
  await eventually(async () => expect(await server.health()).toBe(503));
  return eventId;
};

/** The phone stays connected, and gets no sign of life, which is what makes it warn its user. */
export const expectNoPulse = async phone => {
  await phone.socket.emitWithAck('test:round-trip', {});
  phone.forget();
  await sleep(PULSE_INTERVAL_MS + 500);
  expect(phone.all('server:pulse')).toEqual([]);
  expect(phone.socket.connected).toBe(true);
};

/** With no restart, the refused call is stored and pushed, and phones are told to catch up. */
export const expectRecovery = async ({ home, server, ana, edith }, phone, eventId) => {
  const alertId = await eventually(async () => {
    const { status, body } = await postCall(home.feed, edith, eventId);
    expect(status).toBe(201);
    return body.alertId;
  });
  await phone.hears('alert:new', alertId);
  await eventually(async () => expect(await server.health()).toBe(200));
  await phone.hears('server:resync');
  const alerts = (await ana.get('/alerts')).body;
  expect(alerts.filter(alert => alert.sourceEventId === eventId)).toHaveLength(1);
};
