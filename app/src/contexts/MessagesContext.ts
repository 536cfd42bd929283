import { createInbox, type InboxState } from '../services/messages/inbox';
import { EMPTY_THREAD, type Thread } from '../services/messages/thread';
import { createThreads } from '../services/messages/threads';
import { thisPhone } from '../services/thisPhone';
import { useStore, useStorePart } from './PhoneContext';

// Started as the bundle loads, so that a message is confirmed and announced with no screen mounted.
export const inbox = createInbox(thisPhone);
export const threads = createThreads(thisPhone);

export const useInbox = (): InboxState => useStore(inbox);

export const useUnreadCount = (): number =>
  useStorePart(inbox, ({ conversations }) =>
    (conversations ?? []).reduce((sum, { unreadCount }) => sum + unreadCount, 0),
  );

export const useThread = (conversationId: string): Thread =>
  useStorePart(threads, state => state.byId.get(conversationId) ?? EMPTY_THREAD);
