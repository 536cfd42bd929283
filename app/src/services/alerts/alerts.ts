import { type Alert, type AlertScope, isInMyGroups } from '@caregiver-alerts/contract';
import type { AxiosInstance } from 'axios';
import { isRefusal } from '../api/errors';
import type { SessionStore } from '../session/state';
import { createStore, sameJson, watch } from '../store';
import { ignore } from '../timing';
import type { Alerts, AlertsState } from '../types';
import type { AlertBook } from './alertBook';
import type { ActionQueue } from './queue';

interface AlertsParts {
  api: AxiosInstance;
  session: SessionStore;
  book: AlertBook;
  queue: ActionQueue;
  refresh(): Promise<void>;
}

export interface AlertsControl extends Alerts {
  take(alert: Pick<Alert, 'id'>, alsoIds?: string[]): Promise<void>;
}

const oldestFirst = (a: Alert, b: Alert): number =>
  (a.createdAt === b.createdAt ? a.id < b.id : a.createdAt < b.createdAt) ? -1 : 1;

/** The alerts as screens see them, and what can be done to one. */
export const createAlerts = (parts: AlertsParts): AlertsControl => {
  const { api, session, book, queue, refresh } = parts;
  const store = createStore<AlertsState>({
    ...book.get(),
    ...queue.get(),
    alerts: [],
    counts: { untaken: 0, taken: 0 },
    scope: 'mine',
  });

  const derive = (wanted: AlertScope = store.get().scope): void => {
    const { user } = session.get();
    const all = [...book.get().byId.values()].sort(oldestFirst);
    const mine = user ? all.filter(alert => isInMyGroups(alert, user)) : [];
    const count = (state: Alert['state']): number =>
      mine.filter(alert => alert.state === state).length;
    const counts = { untaken: count('untaken'), taken: count('taken') };
    const scope = user?.role === 'manager' ? wanted : 'mine';
    store.update({
      ...book.get(),
      scope,
      alerts: scope === 'all' ? all : mine,
      counts: sameJson(counts, store.get().counts) ? store.get().counts : counts,
    });
  };
  book.subscribe(() => derive());
  queue.subscribe(() => store.update(queue.get()));
  watch(
    session,
    state => state.user,
    () => derive(),
  );

  /** A refusal means that this phone's picture was out of date. */
  const refreshIfRefused = (error: unknown): never => {
    if (isRefusal(error)) refresh().catch(ignore);
    throw error;
  };

  return {
    get: store.get,
    subscribe: store.subscribe,
    setScope: derive,
    refresh,
    take: async ({ id }, alsoIds) => {
      // An earlier Release that was replayed after this Take would undo it.
      const { pending } = queue.get();
      if ([id, ...(alsoIds ?? [])].some(one => pending.has(one))) await queue.replay();
      const answer = await api
        .post<Alert>(`/alerts/${id}/take`, { alsoIds })
        .catch(refreshIfRefused);
      book.settle(answer.data, alsoIds);
    },
    release: (alert, alsoIds) =>
      queue
        .submit('release', alert, { alsoIds, ownerId: alert.ownerId ?? undefined })
        .catch(refreshIfRefused),
    close: (alert, closing, alsoIds) =>
      queue
        .submit('close', alert, { ...closing, alsoIds, ownerId: alert.ownerId ?? undefined })
        .catch(refreshIfRefused),
  };
};
