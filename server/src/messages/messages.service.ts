import {
  MESSAGE_LIMITS,
  type Message,
  type MessageRequest,
  type MessagesUpTo,
} from '@caregiver-alerts/contract';
import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { sql } from 'kysely';
import type { Caller } from '../auth/access';
import { Clock } from '../common/clock';
import { validated } from '../common/validation.pipe';
import { Database } from '../database/database';
import { Realtime } from '../realtime/realtime.service';
import { Conversations } from './conversations.service';
import { MessageReceiptDto, type MessagePageDto } from './dto/messages.dto';
import { messagesKeptBy, requireMembership, storeReadPosition, toMessage } from './message-store';

@Injectable()
export class Messages {
  constructor(
    private readonly database: Database,
    private readonly realtime: Realtime,
    private readonly conversations: Conversations,
    private readonly clock: Clock,
  ) {
    realtime.handle('message:receipt', async ({ userId }, payload) =>
      this.markDelivered(userId, await validated(MessageReceiptDto, payload)),
    );
  }

  async page({ user, roster }: Caller, query: MessagePageDto): Promise<Message[]> {
    const db = this.database.read;
    const { id, lastPosition } = await requireMembership(db, user.id, query.conversationId);
    const rows = await messagesKeptBy(db, user.id)
      .selectAll()
      .where('conversationId', '=', id)
      .where('position', '<', query.before ?? lastPosition + 1)
      .orderBy('position', 'desc')
      .limit(MESSAGE_LIMITS.pageSize)
      .execute();
    return rows.map(row => toMessage(row, roster));
  }

  async send({ user, roster }: Caller, request: MessageRequest): Promise<Message> {
    const { conversationId, body, clientId = crypto.randomUUID() } = request;
    const { row, audience } = await this.database.write(async trx => {
      const membership = await requireMembership(trx, user.id, conversationId);
      const earlier = await trx
        .selectFrom('messages')
        .selectAll()
        .where(is => is.and({ conversationId, senderId: user.id, clientId }))
        .executeTakeFirst();
      if (earlier) return { row: earlier, audience: [] };

      const memberIds: string[] = JSON.parse(membership.memberIds);
      const audience = memberIds.filter(id => !roster.users.get(id)?.archived);
      if (audience.length < 2)
        throw new ConflictException('Nobody else in this conversation is still on the staff.');

      const position = membership.lastPosition + 1;
      const sentAt = this.clock.now();
      const id = crypto.randomUUID();
      const row = await trx
        .insertInto('messages')
        .values({ id, conversationId, position, senderId: user.id, clientId, body, sentAt })
        .returningAll()
        .executeTakeFirstOrThrow();
      await trx
        .updateTable('conversations')
        .set({ lastPosition: position, activeAt: sentAt })
        .where('id', '=', conversationId)
        .execute();
      await trx
        .updateTable('conversationMembers')
        .set(value => ({ unreadCount: value('unreadCount', '+', 1) }))
        .where('conversationId', '=', conversationId)
        .where('userId', '!=', user.id)
        .execute();
      return { row, audience };
    });
    const message = toMessage(row, roster);
    this.realtime.send(audience, 'message:new', message);
    return message;
  }

  async hide(caller: Caller, messageId: string): Promise<Message> {
    const userId = caller.user.id;
    const row = await this.database.write(async trx => {
      const row = await trx
        .selectFrom('messages')
        .innerJoin(
          'conversationMembers as member',
          'member.conversationId',
          'messages.conversationId',
        )
        .selectAll('messages')
        .where('id', '=', messageId)
        .where('userId', '=', userId)
        .executeTakeFirstOrThrow(() => new NotFoundException('That message was not found.'));
      await trx
        .insertInto('hiddenMessages')
        .values({ messageId, userId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      const membership = await requireMembership(trx, userId, row.conversationId);
      await storeReadPosition(trx, membership, membership.readPosition);
      return row;
    });
    await this.conversations.announceChange(caller, row.conversationId);
    return toMessage(row, caller.roster);
  }

  private async markDelivered(userId: string, upTo: MessagesUpTo): Promise<void> {
    const { conversationId } = upTo;
    const rows = await this.database.write(async trx => {
      await requireMembership(trx, userId, conversationId);
      return (
        trx
          .updateTable('messages')
          .set({ delivered: 1 })
          .where('conversationId', '=', conversationId)
          // A literal, so that the partial index applies.
          .where('delivered', '=', sql.lit(0 as const))
          .where('position', '<=', upTo.position)
          .where('senderId', '!=', userId)
          .returning(['id', 'senderId', 'position'])
          .execute()
      );
    });
    rows.sort((a, b) => a.position - b.position);
    const newestBySender = new Map(rows.map(({ senderId, ...newest }) => [senderId, newest]));
    for (const [senderId, newest] of newestBySender) {
      this.realtime.send([senderId], 'message:status', {
        ...newest,
        conversationId,
        status: 'delivered',
      });
    }
  }
}
