import { type Message, MESSAGE_LIMITS } from '@caregiver-alerts/contract';

export interface ShownMessage extends Message {
  /** Why it failed, in words. */
  failure?: string;
}

/** What this phone has of one conversation. Lists are newest first. */
export interface Thread {
  stored: readonly Message[];
  /** Typed here, and not known to have reached the server. */
  unsent: readonly ShownMessage[];
  /** The user's own messages up to this position have reached a recipient. */
  deliveredUpTo: number;
  loaded: boolean;
  hasEarlier: boolean;
  /** The socket brought a message that does not follow on from the one before. */
  mayHaveGap: boolean;
}

export const EMPTY_THREAD: Thread = {
  stored: [],
  unsent: [],
  deliveredUpTo: 0,
  loaded: false,
  hasEarlier: false,
  mayHaveGap: false,
};

/** Adds what the server has sent, in any order and however often. */
export const withMessages = (thread: Thread, arrived: Message[], userId: string): Thread => {
  const byId = new Map([...thread.stored, ...arrived].map(message => [message.id, message]));
  const own = arrived.filter(message => message.senderId === userId);
  const delivered = own.filter(message => message.status === 'delivered');
  return {
    ...thread,
    stored: [...byId.values()].sort((a, b) => b.position - a.position),
    unsent: thread.unsent.filter(({ clientId }) => !own.some(sent => sent.clientId === clientId)),
    deliveredUpTo: Math.max(thread.deliveredUpTo, ...delivered.map(message => message.position)),
  };
};

export const isFullPage = (page: Message[]): boolean => page.length === MESSAGE_LIMITS.pageSize;

/**
 * Makes room for the newest page, which replaces what was `known` when it was asked for. Older
 * messages stay only if they join up with it, so that a long absence leaves no unseen gap.
 */
export const clearedForNewestPage = (thread: Thread, known: Thread, page: Message[]): Thread => {
  const oldest = page.at(-1);
  const joinsUp =
    known.loaded &&
    !known.mayHaveGap &&
    isFullPage(page) &&
    known.stored.some(m => m.id === oldest?.id);
  const knownIds = new Set(known.stored.map(message => message.id));
  const keeps = ({ id, position }: Message): boolean =>
    position < (oldest?.position ?? 0) ? joinsUp : !knownIds.has(id);
  return {
    ...thread,
    stored: thread.stored.filter(keeps),
    loaded: true,
    mayHaveGap: false,
    hasEarlier: joinsUp ? thread.hasEarlier : isFullPage(page),
  };
};

export const shownMessages = (thread: Thread): ShownMessage[] => [
  ...thread.unsent,
  ...thread.stored.map((message): Message =>
    message.position <= thread.deliveredUpTo ? { ...message, status: 'delivered' } : message,
  ),
];
