import type { Overview, User } from '@caregiver-alerts/contract';
import { useRef } from 'react';
import type { Session, SessionState } from '../services/types';
import { usePhone, useStore, useStorePart } from './PhoneContext';

export const useSession = (): SessionState & Omit<Session, 'get' | 'subscribe'> => {
  const { session } = usePhone();
  return { ...session, ...useStore(session) };
};

/** For screens behind Sign-in. One that is on its way out after a sign-out keeps its last user. */
export const useUser = (): User => {
  const user = useStorePart(usePhone().session, state => state.user);
  const last = useRef(user);
  if (user) last.current = user;
  if (!last.current) throw new Error('useUser needs someone to be signed in.');
  return last.current;
};

/** `overview` is null only while neither the cache nor the server has given one. */
export const useOverview = (): { overview: Overview | null; refresh: () => Promise<void> } => {
  const { overview } = usePhone();
  return { ...useStore(overview), refresh: overview.refresh };
};
