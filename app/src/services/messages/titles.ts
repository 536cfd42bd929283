import type { Conversation, ConversationMember } from '@caregiver-alerts/contract';
import { listOf } from '../../utils/words';

export const othersIn = ({ members }: Conversation, userId: string): ConversationMember[] =>
  members
    .filter(member => member.id !== userId)
    .sort((a, b) => a.displayName.localeCompare(b.displayName));

export const namesIn = (conversation: Conversation, userId: string): string =>
  listOf(othersIn(conversation, userId).map(member => member.displayName));

export const titleOf = (conversation: Conversation, userId: string): string =>
  conversation.title ?? namesIn(conversation, userId);
