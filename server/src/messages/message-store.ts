import type { Message } from '@caregiver-alerts/contract';
import { NotFoundException } from '@nestjs/common';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { toIso } from '../common/clock';
import type { Queries, Schema } from '../database/schema';
import type { Roster } from '../roster/roster';

export type Membership = Selectable<Schema['conversations'] & Schema['conversationMembers']>;

export const toMessage = (
  { delivered, sentAt, ...row }: Selectable<Schema['messages']>,
  roster: Roster,
): Message => ({
  ...row,
  senderName: roster.users.get(row.senderId)?.displayName ?? '',
  sentAt: toIso(sentAt),
  status: delivered ? 'delivered' : 'sent',
});

export const membershipsOf = (
  db: Queries,
  userId: string,
): SelectQueryBuilder<Schema, 'conversationMembers' | 'conversations', Membership> =>
  db
    .selectFrom('conversationMembers')
    .innerJoin('conversations', 'conversations.id', 'conversationMembers.conversationId')
    .selectAll()
    .where('userId', '=', userId);

/** Every way into a conversation comes through here: to anyone but a member, it does not exist. */
export const requireMembership = (
  db: Queries,
  userId: string,
  conversationId: string,
): Promise<Membership> =>
  membershipsOf(db, userId)
    .where('conversationId', '=', conversationId)
    .executeTakeFirstOrThrow(() => new NotFoundException('That conversation was not found.'));

/** Messages that the person has not deleted from their view. */
export const messagesKeptBy = (
  db: Queries,
  userId: string,
): SelectQueryBuilder<Schema, 'messages', object> =>
  db
    .selectFrom('messages')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('hiddenMessages')
            .select('messageId')
            .whereRef('messageId', '=', 'messages.id')
            .where('hiddenMessages.userId', '=', userId),
        ),
      ),
    );

export const storeReadPosition = async (
  trx: Queries,
  { conversationId, userId }: Membership,
  readPosition: number,
): Promise<void> => {
  const unreadCount = messagesKeptBy(trx, userId)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('messages.conversationId', '=', conversationId)
    .where('position', '>', readPosition)
    .where('senderId', '!=', userId);
  await trx
    .updateTable('conversationMembers')
    .set({ readPosition, unreadCount })
    .where('conversationId', '=', conversationId)
    .where('userId', '=', userId)
    .execute();
};
