import type { User } from '@caregiver-alerts/contract';
import { NotFoundException } from '@nestjs/common';
import type { Queries } from '../database/schema';
import { findByIds } from '../engine/alert-store';
import { maySee } from '../rules/actions';
import type { AlertRecord } from '../rules/world';

/** In the order asked. One that the person may not see is answered like one that does not exist. */
export const findVisible = async (
  db: Queries,
  user: User,
  ids: [string, ...string[]],
): Promise<[AlertRecord, ...AlertRecord[]]> => {
  const found = new Map((await findByIds(db, ids)).map(record => [record.alert.id, record]));
  return [...new Set(ids)].map(id => {
    const record = found.get(id);
    if (record?.alert.communityId === user.communityId && maySee(record.alert, user)) return record;
    throw new NotFoundException('That alert was not found.');
  }) as [AlertRecord, ...AlertRecord[]];
};
