import { isInMyGroups } from '@caregiver-alerts/contract';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { Realtime } from '../../server/src/realtime/realtime.service';
import { MINUTE, SECOND, startScene } from './support/scene';

const PHONES = 20;
const STEPS = 120;
// About 15 s on an idle machine, and several times that on a busy one.
vi.setConfig({ testTimeout: 300_000 });

/** Loses, repeats and reorders the server's events. Returns a way to stop. */
const garbleEvents = (scene, roll) => {
  const realtime = scene.home.app.get(Realtime);
  const send = realtime.send.bind(realtime);
  const held = [];
  const spy = vi.spyOn(realtime, 'send').mockImplementation((ids, ...event) => {
    for (const id of ids) {
      const fate = roll(10);
      if (fate > 1) send([id], ...event);
      if (fate === 1 || fate === 2) held.push([[id], ...structuredClone(event)]);
    }
    if (held.length) send(...held.splice(roll(held.length), 1)[0]);
  });
  return () => {
    spy.mockRestore();
    held.forEach(late => send(...late));
  };
};

it.each([Number(process.env.SEED ?? 1)])(
  '20 phones on a bad link end in the server’s state (seed %i)',
  async seed => {
    const diceOf = salt => {
      const dice = fc.sample(fc.noBias(fc.nat()), { seed: seed + salt, numRuns: 5000 });
      let rolls = 0;
      return sides => dice[rolls++ % dice.length] % sides;
    };
    const roll = diceOf(0);
    const pick = list => list[roll(list.length || 1)];
    const scene = await startScene({ repeatIntervalSec: 30, escalateAfterSec: 45 });
    const groups = [scene.east, scene.west, scene.north];
    const residents = [];
    const crew = [];
    for (const group of groups) residents.push(await scene.home.addResident(group));
    for (let n = 0; n < PHONES; n++) {
      const person = await scene.home.addCaregiver(`Caregiver ${n}`, [groups[n % 3]]);
      const options = { os: n % 4 ? 'android' : 'ios', skew: (roll(21) - 10) * MINUTE };
      crew.push({ person, phone: await scene.phoneOf(person, options) });
    }
    const stopGarbling = garbleEvents(scene, diceOf(100));
    const lag = diceOf(200);

    const act = (state, action) => async () => {
      const { person, phone } = pick(crew);
      const alert = pick(
        phone.app.alerts
          .get()
          .alerts.filter(one => one.state === state && [null, person.id].includes(one.ownerId)),
      );
      // Losing a race or the link is part of the night.
      if (alert) await action(phone.app.alerts, alert).catch(() => undefined);
    };
    const closing = { reasonId: scene.home.reason.id };
    const forOwners = action => async () => {
      for (let tries = 0; tries < 8; tries++) await act('taken', action)();
    };
    const events = [
      () => scene.press({}, pick(residents)),
      () => scene.press({}, pick(residents)),
      act('untaken', (alerts, alert) => alerts.take(alert)),
      act('untaken', (alerts, alert) => alerts.take(alert)),
      forOwners((alerts, alert) => alerts.close(alert, closing)),
      forOwners((alerts, alert) => alerts.release(alert)),
      () => pick(crew).phone.link.cut(),
      () => pick(crew).phone.link.drop(),
      () => pick(crew).phone.link.delay(() => lag(3)),
      () => crew.filter(() => roll(3) === 0).forEach(({ phone }) => phone.link.heal()),
      () => scene.restart(pick(crew).phone),
    ];
    for (let step = 0; step < STEPS; step++) {
      await pick(events)();
      await scene.advance(roll(1500));
    }
    await scene.press();

    stopGarbling();
    crew.forEach(({ phone }) => phone.link.heal());
    await scene.advance(61 * SECOND);
    const calmFrom = scene.home.clock.now();
    await scene.advance(30 * SECOND);

    const summary = alerts =>
      Object.fromEntries(
        alerts.map(one => [one.id, [one.state, one.ownerId, one.escalationLevel]]),
      );
    const states = new Set();
    for (const { person, phone } of crew) {
      const truth = (await person.get('/alerts')).body;
      const { alerts, pending } = phone.app.alerts.get();
      expect(truth.every(alert => isInMyGroups(alert, phone.app.session.get().user))).toBe(true);
      expect(summary(alerts)).toEqual(summary(truth));
      expect([phone.connection(), pending.size]).toEqual(['online', 0]);

      const calls = truth.filter(
        one => one.state === 'untaken' && one.notifiedUserIds.includes(person.id),
      );
      const rings = phone.os.centre.log.filter(({ body }) => body.startsWith('Nobody'));
      const lately = rings.filter(({ at }) => at - phone.skew > calmFrom);
      expect(new Set(lately.map(({ id }) => id))).toEqual(new Set(calls.map(({ id }) => id)));
      for (const call of calls) {
        // Once in this interval, besides the first ring for someone whom it has only now reached.
        const first = rings.find(({ id }) => id === call.id);
        expect(lately.filter(ring => ring.id === call.id && ring !== first).length).toBeLessThan(2);
        expect(call.receivedUserIds).toContain(person.id);
      }
      truth.forEach(({ state }) => states.add(state));
    }
    expect([...states]).toEqual(expect.arrayContaining(['untaken', 'closed']));
  },
);
