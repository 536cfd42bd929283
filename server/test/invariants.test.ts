import fc from 'fast-check';
import { expect, test } from 'vitest';
import { Database } from '../src/database/database';
import { startWing } from './support/wing';

const person = fc.nat(4);
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ press: fc.constantFrom('pendant', 'fall', 'maintenance') }) },
  {
    weight: 10,
    // Each of these is a burst of requests sent at once.
    arbitrary: fc.record({
      alert: fc.nat(),
      acts: fc.array(fc.tuple(person, fc.constantFrom('take', 'take', 'release', 'close')), {
        minLength: 1,
        maxLength: 4,
      }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ person, onDuty: fc.boolean() }) },
  { weight: 2, arbitrary: fc.record({ person, confirms: fc.boolean() }) },
  {
    weight: 3,
    arbitrary: fc.record({
      jump: fc.constantFrom(1, 5000, 15_000, 61_000, 200_000, 700_000, 7_300_000),
    }),
  },
  { weight: 1, arbitrary: fc.record({ downFor: fc.constantFrom(0, 600_000) }) },
);

/** The state and owner that a timeline adds up to. It fails on any step that the rules forbid. */
const replay = events => {
  const moves = {
    created: ['none', 'untaken'],
    taken: ['untaken', 'taken'],
    released: ['taken', 'untaken'],
    closed: ['taken', 'closed'],
  };
  const result = { state: 'none', ownerId: null, escalationLevel: 0 };
  for (const { kind, actorId } of events) {
    expect(result.state, `the state before "${kind}"`).not.toBe('closed');
    if (kind === 'escalated') {
      expect(result.state).toBe('untaken');
      result.escalationLevel += 1;
    }
    if (!moves[kind]) continue;
    expect(result.state).toBe(moves[kind][0]);
    result.state = moves[kind][1];
    if (kind !== 'closed') result.ownerId = kind === 'taken' ? actorId : null;
  }
  return result;
};

test.each([1, 2, 3, 4, 5, 6])('a random shift keeps every promise (seed %i)', async seed => {
  const { home, manager, ana, ben, cleo, dev, east, west, north, edith } = await startWing();
  const people = [ana, ben, cleo, dev, manager];
  const groups = [east, east, west, north, east];
  const phones = [];
  const ids = [];
  const previous = new Map();

  const perform = async action => {
    if ('press' in action) ids.push(await home.press(edith, { type: action.press }));
    if ('onDuty' in action)
      await people[action.person].setDuty(action.onDuty ? [groups[action.person]] : []);
    if ('confirms' in action)
      phones.push(await people[action.person].connect({ confirms: action.confirms }));
    if ('jump' in action) await home.jump(action.jump);
    if ('downFor' in action) await home.restart(action);
    if ('acts' in action && ids.length > 0) {
      const id = ids.at(-1 - (action.alert % Math.min(ids.length, 4)));
      const answers = await Promise.all(action.acts.map(([who, act]) => people[who][act](id)));
      for (const { status } of answers) expect([200, 403, 404, 409]).toContain(status);
    }
  };

  const check = async () => {
    await home.advance(0);
    const { read } = home.app.get(Database);
    const allEvents = await read.selectFrom('alertEvents').selectAll().orderBy('version').execute();
    const rows = await read.selectFrom('alerts').selectAll().execute();
    expect(rows).toHaveLength(ids.length);

    for (const row of rows) {
      const alert = JSON.parse(row.alert);
      const events = allEvents.filter(event => event.alertId === row.id);
      const earlier = previous.get(row.id);
      previous.set(row.id, { alert, events });

      // One owner at most, and one event for each change.
      expect(alert).toMatchObject(replay(events));
      expect(events).toHaveLength(alert.version);
      if (earlier) expect(events.slice(0, earlier.events.length)).toEqual(earlier.events);
      if (earlier?.alert.version === alert.version) {
        expect({ ...alert, receivedUserIds: [] }).toEqual({
          ...earlier.alert,
          receivedUserIds: [],
        });
      }
      // Closed is final.
      if (earlier?.alert.state === 'closed') expect(alert).toEqual(earlier.alert);
      // No open alert is left without a next deadline.
      const wait = row.dueAt === null ? null : row.dueAt - home.clock.now();
      if (alert.state === 'closed') expect(wait).toBeNull();
      else
        expect(wait).toSatisfy(ms => ms > 0 && ms <= (alert.state === 'taken' ? 600_000 : 60_000));
    }

    for (const phone of phones) {
      for (const { payload } of await phone.collect()) {
        expect(payload.version).toBeLessThanOrEqual(previous.get(payload.id).alert.version);
      }
    }
  };

  for (const action of fc.sample(step, { seed, numRuns: 70 })) {
    await perform(action);
    await check();
  }
  const kinds = new Set(
    [...previous.values()].flatMap(({ events }) => events.map(event => event.kind)),
  );
  expect([...kinds]).toEqual(expect.arrayContaining(['taken', 'closed', 'reminded']));
});
