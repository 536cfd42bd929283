import { useEffect, useEffectEvent } from 'react';
import type { Lock, Readiness, ReadinessCheck, ReadinessState, Target } from '../services/types';
import { usePhone, useStore } from './PhoneContext';

interface ReadinessView extends ReadinessState, Omit<Readiness, 'get' | 'subscribe'> {
  /** The check that the red banner is about, if any. */
  blocker: ReadinessCheck | undefined;
}

export const useReadiness = (): ReadinessView => {
  const { readiness } = usePhone();
  const state = useStore(readiness);
  const blocker = state.checks.find(check => check.critical && check.status === 'failed');
  return { ...readiness, ...state, blocker };
};

/** `AppProviders` notes touches already; call `noteTouch` only inside a native modal. */
export const useLock = (): { locked: boolean } & Omit<Lock, 'get' | 'subscribe'> => {
  const { lock } = usePhone();
  return { ...lock, ...useStore(lock) };
};

/** Mount it once navigation is ready: a tap that started the app waits until then. */
export const useNotificationTaps = (open: (target: Target) => void): void => {
  const { notifier } = usePhone();
  const latest = useEffectEvent(open);
  useEffect(() => notifier.onOpen(target => latest(target)), [notifier]);
};
