import type { Conversation } from '@caregiver-alerts/contract';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useLock, useResync } from '../../contexts';
import { inbox, threads, useThread } from '../../contexts/MessagesContext';
import { describeError } from '../../services/api/errors';
import { ignore } from '../../services/timing';

const onAppStateChange = (listener: () => void) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** Keeps the open conversation loaded, and marks it read only while someone can be reading it. */
export const useConversationSync = (
  id: string,
  conversation: Conversation | undefined,
): { error: string | null; reload: () => void } => {
  const [error, setError] = useState<string | null>(null);
  const reload = useCallback(() => {
    threads.loadNewest(id).then(
      () => setError(null),
      thrown => setError(describeError(thrown).message),
    );
  }, [id]);
  useEffect(reload, [reload]);
  useResync(reload);

  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState === 'active');
  const { locked } = useLock();
  const inView = useIsFocused() && inFront && !locked;
  useEffect(() => {
    if (!inView) return;
    inbox.setViewing(id);
    return () => inbox.setViewing(null);
  }, [id, inView]);

  const { stored, loaded } = useThread(id);
  const newest = loaded ? stored[0]?.position : undefined;
  const unreadCount = conversation?.unreadCount;
  useEffect(() => {
    // On a failure it stays unread, and the reload that clears `error` tries again.
    if (inView && unreadCount && newest) inbox.markRead(id, newest).catch(ignore);
  }, [id, inView, unreadCount, newest, error]);

  return { error, reload };
};
