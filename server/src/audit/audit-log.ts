import { Injectable } from '@nestjs/common';
import { v7 as timeOrderedId } from 'uuid';
import { Clock } from '../common/clock';
import type { Queries } from '../database/schema';

export interface AuditEntry {
  communityId: string;
  /** Null for the installer at the command line. */
  actorId: string | null;
  /** Such as `sign-in`, `alert.view` or `residents.update`. */
  action: string;
  subjectId?: string;
  /** Never resident data: name the fields that changed, not their values. */
  detail?: string;
}

@Injectable()
export class AuditLog {
  constructor(private readonly clock: Clock) {}

  async record(trx: Queries, entry: AuditEntry): Promise<void> {
    await trx
      .insertInto('auditLog')
      .values({ id: timeOrderedId(), at: this.clock.now(), ...entry })
      .execute();
  }
}
