import { NotFoundException } from '@nestjs/common';
import type { Queries } from '../database/schema';
import type { Phone } from '../realtime/realtime.service';
import type { CallLeg } from './tables';

/** The phone in the call, or every phone that is ringing. */
export const addressOf = (leg: CallLeg): string => leg.socketId ?? leg.userId;

/** A phone has a say in a call only while it rings, or is the one that is in it. */
export const requireCall = async (
  db: Queries,
  { userId, socketId }: Phone,
  callId: string,
): Promise<{ mine: CallLeg; theirs: CallLeg }> => {
  const legs = await db.selectFrom('callLegs').selectAll().where('callId', '=', callId).execute();
  const mine = legs.find(leg => leg.userId === userId && (leg.socketId ?? socketId) === socketId);
  const theirs = legs.find(leg => leg !== mine);
  if (!mine || !theirs)
    throw new NotFoundException('That call has ended, or was answered on another phone.');
  return { mine, theirs };
};

/** Returns the addresses of those who were in it. */
export const removeCall = async (trx: Queries, callId: string): Promise<string[]> => {
  const legs = await trx
    .deleteFrom('callLegs')
    .where('callId', '=', callId)
    .returningAll()
    .execute();
  return legs.map(addressOf);
};
