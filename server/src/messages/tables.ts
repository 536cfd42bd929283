import type { Generated } from 'kysely';
import type { EpochMs, Flag, JsonText } from '../database/schema';

export interface MessageTables {
  conversations: {
    id: string;
    communityId: string;
    /** A hash of its members and title, so that asking again finds the same conversation. */
    matchKey: string;
    title: string | null;
    memberIds: JsonText;
    lastPosition: Generated<number>;
    activeAt: EpochMs;
  };
  conversationMembers: {
    conversationId: string;
    userId: string;
    readPosition: Generated<number>;
    /** Stored, so that listing conversations never counts messages. */
    unreadCount: Generated<number>;
  };
  messages: {
    id: string;
    conversationId: string;
    position: number;
    senderId: string;
    clientId: string;
    body: string;
    sentAt: EpochMs;
    delivered: Generated<Flag>;
  };
  /** What each person has deleted from their own view. */
  hiddenMessages: { messageId: string; userId: string };
}
