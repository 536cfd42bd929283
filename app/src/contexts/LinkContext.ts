import type { ServerEvents } from '@caregiver-alerts/contract';
import { useEffect, useEffectEvent } from 'react';
import type { Connection } from '../services/types';
import { usePhone, useStorePart } from './PhoneContext';

/** Show the offline banner for `offline`, and allow Take unless it is `offline`. */
export const useConnection = (): Connection =>
  useStorePart(usePhone().link, state => state.connection);

export const useServerEvent = <E extends keyof ServerEvents>(
  event: E,
  listener: ServerEvents[E],
): void => {
  const { link } = usePhone();
  const latest = useEffectEvent(listener as (...args: unknown[]) => void);
  useEffect(
    () => link.on(event, ((...args: unknown[]) => latest(...args)) as ServerEvents[E]),
    [link, event],
  );
};

/** Runs whenever events may have been missed, so that a screen can fetch again. */
export const useResync = (listener: () => void): void => {
  const { link } = usePhone();
  const latest = useEffectEvent(listener);
  useEffect(() => link.onResync(() => latest()), [link]);
};
