import type { About } from '@caregiver-alerts/contract';
import { useEffect, useState } from 'react';
import { usePhone, useStorePart } from '../contexts';
import { describeError } from '../services/api/errors';
import type { SessionState } from '../services/types';

const ABOUT_RETRY_MS = 5000;

export const useSessionStatus = (): SessionState['status'] =>
  useStorePart(usePhone().session, state => state.status);

export const useIsManager = (): boolean =>
  useStorePart(usePhone().session, state => state.user?.role === 'manager');

/** The community's zone, in which every time is shown. */
export const useTimezone = (): string =>
  useStorePart(usePhone().overview, state => state.overview?.community.timezone ?? 'UTC');

/** What the server says of itself. It is asked again until it answers and is set up. */
export const useAbout = (): { about: About | null; error: string | null } => {
  const { session } = usePhone();
  const serverUrl = useStorePart(session, state => state.serverUrl);
  const [answer, setAnswer] = useState<ReturnType<typeof useAbout>>({ about: null, error: null });

  useEffect(() => {
    if (serverUrl === null) return;
    let wanted = true;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const ask = async () => {
      const next = await session.fetchAbout().then(
        about => ({ about, error: null }),
        (error: unknown) => ({ about: null, error: describeError(error).message }),
      );
      if (!wanted) return;
      setAnswer(next);
      if (!next.about?.setUp) retry = setTimeout(ask, ABOUT_RETRY_MS);
    };
    void ask();
    return () => {
      wanted = false;
      clearTimeout(retry);
    };
  }, [session, serverUrl]);

  return answer;
};
