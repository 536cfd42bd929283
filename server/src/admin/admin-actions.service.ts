import {
  LOGGED_EVENTS_LISTED,
  type Alert,
  type IssuedCode,
  type LoggedEvent,
  type User,
} from '@caregiver-alerts/contract';
import { ConflictException, Injectable, NotFoundException } from '@nestjs/common';
import { v7 as timeOrderedId } from 'uuid';
import { AuditLog } from '../audit/audit-log';
import type { Caller } from '../auth/access';
import { issueCodeByHand } from '../auth/sign-in-codes';
import { Clock, toIso } from '../common/clock';
import { Database } from '../database/database';
import { Engine } from '../engine/engine.service';
import { AlertReferences } from '../feed/alert-references.service';
import { placeOf, recordIdsOf, selectDevices } from '../feed/devices';
import { raise, type Call } from '../rules/raise';

@Injectable()
export class AdminActions {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly engine: Engine,
    private readonly references: AlertReferences,
    private readonly audit: AuditLog,
  ) {}

  issueCode({ user, roster }: Caller, userId: string): Promise<IssuedCode> {
    const person = roster.users.get(userId);
    if (!person) throw new NotFoundException('That person was not found.');
    if (person.archived)
      throw new ConflictException('That person is archived. Restore them first.');
    return this.database.write(trx => issueCodeByHand(trx, this.clock, person, user.id));
  }

  /** Rings the same phones as a press of the device would. */
  testDevice(manager: User, deviceId: string): Promise<Alert> {
    const { communityId } = manager;
    return this.engine.run(async ledger => {
      const device = await selectDevices(ledger.trx, communityId)
        .where('devices.id', '=', deviceId)
        .executeTakeFirst();
      if (!device) throw new NotFoundException('That device was not found.');
      if ((device.outOfServiceUntil ?? 0) > ledger.now) {
        throw new ConflictException('This device is out of service, so its calls ring nobody.');
      }
      const id = timeOrderedId();
      const call: Call = {
        id,
        sourceEventId: `test:${id}`,
        type: device.residentId ? 'pendant' : 'pull_cord',
        occurredAt: null,
        detail: `Test call from ${manager.displayName}`,
        place: placeOf(device),
      };
      const outcome = raise(call, await ledger.worldOf(communityId));
      ledger.enter(outcome);
      await this.references.mark(ledger, recordIdsOf(device));
      await this.audit.record(ledger.trx, {
        communityId,
        actorId: manager.id,
        action: 'devices.test',
        subjectId: device.id,
      });
      return outcome.record.alert;
    });
  }

  async loggedEvents(communityId: string): Promise<LoggedEvent[]> {
    const rows = await this.database.read
      .selectFrom('feedLog')
      .select(['id', 'at', 'externalDeviceId', 'sentType', 'why'])
      .where('communityId', '=', communityId)
      .orderBy('at', 'desc')
      .orderBy('id', 'desc')
      .limit(LOGGED_EVENTS_LISTED)
      .execute();
    return rows.map(row => ({ ...row, at: toIso(row.at) }));
  }
}
