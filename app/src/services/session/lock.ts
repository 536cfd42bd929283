import type { Device } from '../platform/types';
import { createStore } from '../store';
import { type Clock, createTimer } from '../timing';
import type { Lock } from '../types';
import type { SessionStore } from './state';

export const LOCK_AFTER_MS = 15 * 60 * 1000;

export interface LockControl extends Lock {
  /** Timers stand still while an app is suspended, so a resume has to look. */
  check(): void;
  engage(): void;
}

/** Hides names and nothing else. Time in the background is time with no touch. */
export const createLock = (device: Device, clock: Clock, session: SessionStore): LockControl => {
  const store = createStore({ locked: false });
  let touchedAt = clock.now();
  let signedIn = false;

  const check = (): void => {
    if (!signedIn) return;
    // Either way round, so that setting the clock back does not put the lock off.
    const left = LOCK_AFTER_MS - Math.abs(clock.now() - touchedAt);
    if (left <= 0) store.update({ locked: true });
    else if (!timer.isSet()) timer.set(left);
  };
  const timer = createTimer(clock, check);
  const restart = (): void => {
    touchedAt = clock.now();
    check();
  };

  session.subscribe(() => {
    if (signedIn === (session.get().user !== null)) return;
    signedIn = !signedIn;
    if (signedIn) restart();
    else store.update({ locked: false });
  });

  return {
    get: store.get,
    subscribe: store.subscribe,
    authenticates: device.authenticate !== null,
    check,
    engage: () => store.update({ locked: true }),
    noteTouch: () => {
      check();
      touchedAt = clock.now();
    },
    unlock: async () => {
      if (device.authenticate && !(await device.authenticate())) return false;
      restart();
      store.update({ locked: false });
      return true;
    },
  };
};
