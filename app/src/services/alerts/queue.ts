import type { Alert, CloseRequest, IsoTime, ReleaseRequest } from '@caregiver-alerts/contract';
import type { AxiosInstance } from 'axios';
import { describeError, isRefusal } from '../api/errors';
import { describeAlert } from '../notifications/plan';
import type { KeyValue } from '../platform/types';
import type { SessionStore } from '../session/state';
import { storedRecord } from '../storage/record';
import { createStore, localId, type Readable } from '../store';
import { type Clock, createTimer, ignore, oneAtATime } from '../timing';
import type { Link, Notices, PendingKind, Sent } from '../types';
import type { AlertBook } from './alertBook';

export interface OfflineAction {
  id: string;
  kind: PendingKind;
  payload: { alertId: string; request: CloseRequest | ReleaseRequest };
  createdAt: IsoTime;
  authorId: string;
  /** The alert's type and room, to name it if the action is refused after the cache has gone. */
  subject: string;
}

interface QueueParts {
  storage: KeyValue;
  clock: Clock;
  now(): number;
  api: AxiosInstance;
  session: SessionStore;
  link: Link;
  book: AlertBook;
  notices: Notices;
}

export interface ActionQueue extends Readable<{ pending: ReadonlyMap<string, PendingKind> }> {
  submit(kind: PendingKind, alert: Alert, request: CloseRequest | ReleaseRequest): Promise<Sent>;
  /** Sends the signed-in person's actions in order. Rejects at the first that has to wait. */
  replay(): Promise<void>;
  load(): Promise<void>;
  discard(authorId: string): Promise<void>;
}

const RETRY_MS = 5000;

/** Every Close and Release goes through here, so that one whose answer is lost is sent again. */
export const createActionQueue = (parts: QueueParts): ActionQueue => {
  const { clock, api, session, link, book, notices } = parts;
  const record = storedRecord<OfflineAction[]>(parts.storage, 'queue');
  const store = createStore({ pending: new Map<string, PendingKind>() });
  /** Actions whose author is still waiting at the screen, with the refusal if there was one. */
  const attended = new Map<string, unknown>();
  let actions: OfflineAction[] = [];
  let loaded = false;

  const mine = (): OfflineAction[] =>
    actions.filter(action => action.authorId === session.get().user?.id);

  const publish = (): void => {
    const pending = new Map<string, PendingKind>();
    for (const { id, kind, payload } of mine()) {
      if (attended.has(id)) continue;
      [payload.alertId, ...(payload.request.alsoIds ?? [])].forEach(one => pending.set(one, kind));
    }
    if (pending.size || store.get().pending.size) store.update({ pending });
  };

  const load = oneAtATime(async () => {
    if (loaded) return;
    actions = [...((await record.read()) ?? []), ...actions];
    loaded = true;
    publish();
  });

  // Never writes before it has read, or a failed read would erase what was stored.
  const save = async (): Promise<void> => {
    publish();
    await load();
    await record.write(actions.length ? actions : null);
  };
  const remove = (isGone: (action: OfflineAction) => boolean): Promise<void> => {
    actions = actions.filter(action => !isGone(action));
    return save().catch(ignore);
  };

  const send = async ({ id, kind, payload, subject }: OfflineAction): Promise<void> => {
    try {
      const answer = await api.post<Alert>(`/alerts/${payload.alertId}/${kind}`, payload.request);
      book.settle(answer.data, payload.request.alsoIds);
    } catch (error) {
      if (!isRefusal(error)) {
        retry.set(RETRY_MS);
        throw error;
      }
      if (attended.has(id)) attended.set(id, error);
      else notices.add(`Your ${kind} of ${subject} was dropped. ${describeError(error).message}`);
    }
    await remove(action => action.id === id);
  };

  const replay = oneAtATime(async () => {
    await load().catch(ignore);
    for (let [next] = mine(); next; [next] = mine()) await send(next);
  });
  const retry = createTimer(clock, () => replay().catch(ignore));
  session.subscribe(publish);

  return {
    get: store.get,
    subscribe: store.subscribe,
    replay,
    load,
    discard: async authorId => {
      await load();
      await remove(action => action.authorId === authorId);
    },
    submit: async (kind, alert, request) => {
      const { user } = session.get();
      if (!user) throw new Error('Sign in first.');
      const action: OfflineAction = {
        id: localId(),
        kind,
        payload: { alertId: alert.id, request },
        createdAt: new Date(parts.now()).toISOString(),
        authorId: user.id,
        subject: describeAlert(alert),
      };
      attended.set(action.id, undefined);
      actions = [...actions, action];
      const stored = await save().then(
        () => true,
        () => false,
      );
      if (link.get().connection !== 'offline') await replay().catch(ignore);
      const refusal = attended.get(action.id);
      attended.delete(action.id);
      if (refusal) throw refusal;
      if (!actions.includes(action)) return 'done';
      if (!stored) {
        await remove(other => other === action);
        throw new Error('This device could not save that for later. Try again once online.');
      }
      publish();
      return 'queued';
    },
  };
};
