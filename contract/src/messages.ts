import type { IsoTime, User } from './records';

export const MESSAGE_LIMITS = {
  pageSize: 50,
  conversationsListed: 500,
  /** For each person: messages sent and conversations started. */
  writesAMinute: 300,
} as const;

/** `sending` and `failed` exist only on the sender's phone. */
export type MessageStatus = 'sending' | 'sent' | 'delivered' | 'failed';

export interface Message {
  id: string;
  conversationId: string;
  /** Its place in the conversation, from 1. */
  position: number;
  clientId: string;
  senderId: string;
  senderName: string;
  body: string;
  sentAt: IsoTime;
  status: MessageStatus;
}

export type ConversationMember = Pick<User, 'id' | 'displayName' | 'archived'>;

/** As one member sees it. */
export interface Conversation {
  id: string;
  communityId: string;
  kind: 'direct' | 'group';
  title: string | null;
  memberIds: string[];
  members: ConversationMember[];
  unreadCount: number;
  lastMessage: Message | null;
}

/** `POST /conversations` */
export interface ConversationRequest {
  /** The others. */
  memberIds: string[];
  title?: string | null;
}

/** `POST /messages` */
export interface MessageRequest {
  conversationId: string;
  body: string;
  /** Chosen by the sender. A repeated one is the same message. */
  clientId?: string;
}

/** A message and every earlier one of its conversation. */
export type MessagesUpTo = Pick<Message, 'conversationId' | 'position'>;

export interface MessageServerEvents {
  'message:new': (message: Message) => void;
  /** To a sender: this message of theirs, and their earlier ones, have reached a recipient's app. */
  'message:status': (change: MessagesUpTo & Pick<Message, 'id' | 'status'>) => void;
  /** The person read or deleted something, perhaps on another phone. */
  'conversation:changed': (conversation: Conversation) => void;
}

export interface MessagePhoneEvents {
  'message:receipt': (receipt: MessagesUpTo, stored?: () => void) => void;
}
