import {
  MESSAGE_LIMITS,
  type Conversation,
  type ConversationRequest,
} from '@caregiver-alerts/contract';
import {
  BadRequestException,
  ConflictException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { sql } from 'kysely';
import type { Caller } from '../auth/access';
import { Clock } from '../common/clock';
import { hashSecret } from '../common/secrets';
import { Database } from '../database/database';
import { Realtime } from '../realtime/realtime.service';
import {
  membershipsOf,
  messagesKeptBy,
  requireMembership,
  storeReadPosition,
  toMessage,
} from './message-store';

@Injectable()
export class Conversations {
  constructor(
    private readonly database: Database,
    private readonly realtime: Realtime,
    private readonly clock: Clock,
  ) {}

  async list({ user, roster }: Caller, onlyId?: string): Promise<Conversation[]> {
    const db = this.database.read;
    const rows = await membershipsOf(db, user.id)
      .select(
        messagesKeptBy(db, user.id)
          .select('messages.id')
          .where('messages.conversationId', '=', sql.ref<string>('conversations.id'))
          .orderBy('position', 'desc')
          .limit(1)
          .as('lastMessageId'),
      )
      .$if(onlyId !== undefined, query => query.where('conversationId', '=', onlyId ?? ''))
      .orderBy('activeAt', 'desc')
      .limit(MESSAGE_LIMITS.conversationsListed)
      .execute();
    const lastIds = rows.flatMap(row => row.lastMessageId ?? []);
    const lastRows = lastIds.length
      ? await db.selectFrom('messages').selectAll().where('id', 'in', lastIds).execute()
      : [];
    const lastMessages = new Map(lastRows.map(row => [row.conversationId, toMessage(row, roster)]));

    return rows.map(({ id, communityId, title, unreadCount, ...row }) => {
      const memberIds: string[] = JSON.parse(row.memberIds);
      return {
        id,
        communityId,
        kind: memberIds.length === 2 ? 'direct' : 'group',
        title,
        memberIds,
        members: memberIds
          .flatMap(memberId => roster.users.get(memberId) ?? [])
          .map(({ id, displayName, archived }) => ({ id, displayName, archived })),
        unreadCount,
        lastMessage: lastMessages.get(id) ?? null,
      };
    });
  }

  async show(caller: Caller, id: string): Promise<Conversation> {
    await requireMembership(this.database.read, caller.user.id, id);
    const [conversation] = await this.list(caller, id);
    return conversation as Conversation;
  }

  /** The same people, under the same title, always get the same conversation. */
  async open(caller: Caller, request: ConversationRequest): Promise<Conversation> {
    const { user, roster } = caller;
    const memberIds = [...new Set([user.id, ...request.memberIds])].sort();
    if (memberIds.length < 2) throw new BadRequestException('Choose at least one other person.');
    for (const memberId of memberIds) {
      const member = roster.users.get(memberId);
      if (!member) throw new NotFoundException('One of those people was not found.');
      if (member.archived)
        throw new ConflictException(`${member.displayName} is no longer on the staff.`);
    }
    const title = (memberIds.length > 2 && request.title) || null;
    const matchKey = hashSecret(JSON.stringify([memberIds, title]));

    const conversationId = await this.database.write(async trx => {
      const known = await trx
        .selectFrom('conversations')
        .select('id')
        .where('matchKey', '=', matchKey)
        .executeTakeFirst();
      if (known) return known.id;
      const id = crypto.randomUUID();
      await trx
        .insertInto('conversations')
        .values({
          id,
          communityId: user.communityId,
          matchKey,
          title,
          memberIds: JSON.stringify(memberIds),
          activeAt: this.clock.now(),
        })
        .execute();
      await trx
        .insertInto('conversationMembers')
        .values(memberIds.map(userId => ({ conversationId: id, userId })))
        .execute();
      return id;
    });
    return this.show(caller, conversationId);
  }

  async markRead(caller: Caller, id: string, position = Infinity): Promise<Conversation> {
    await this.database.write(async trx => {
      const membership = await requireMembership(trx, caller.user.id, id);
      const readPosition = Math.min(position, membership.lastPosition);
      if (readPosition > membership.readPosition)
        await storeReadPosition(trx, membership, readPosition);
    });
    return this.announceChange(caller, id);
  }

  /** Keeps the person's other phones in step. */
  async announceChange(caller: Caller, id: string): Promise<Conversation> {
    const conversation = await this.show(caller, id);
    this.realtime.send([caller.user.id], 'conversation:changed', conversation);
    return conversation;
  }
}
