import type { DeviceChecks } from '../platform/types';
import { createStore, sameJson } from '../store';
import { type Clock, createTimer, ignore, oneAtATime } from '../timing';
import type { Readiness, ReadinessState } from '../types';

/** The volume can be turned down, or a channel blocked, with no word to the app. */
const RECHECK_MS = 10_000;

export const createReadiness = (
  checks: DeviceChecks,
  clock: Clock,
  testAlarm: () => void,
): Readiness => {
  const store = createStore<ReadinessState>({ checks: [], canSound: false });

  const recheck = oneAtATime(async () => {
    timer.set(RECHECK_MS);
    const state = await checks.read().catch(() => store.get());
    if (!sameJson(state, store.get())) store.update(state);
  });
  const timer = createTimer(clock, recheck);
  checks.onChange?.(recheck);

  return {
    get: store.get,
    subscribe: store.subscribe,
    limit: checks.limit,
    recheck,
    // A refusal shows as a failed check, which is where the person can act on it.
    requestPermission: () => checks.requestPermission().catch(ignore).then(recheck),
    fix: id => checks.fix(id).finally(recheck),
    testAlarm: async () => {
      await recheck();
      testAlarm();
    },
  };
};
