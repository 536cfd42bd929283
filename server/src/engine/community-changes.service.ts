import type { User } from '@caregiver-alerts/contract';
import { Injectable } from '@nestjs/common';
import type { Queries } from '../database/schema';
import { Realtime } from '../realtime/realtime.service';
import { mayBeOnCall, mayCover, type Staff } from '../rules/staff';
import type { World } from '../rules/world';
import { storeDuty, syncDutyDeadlines } from './duty-store';
import { Engine } from './engine.service';
import type { Ledger } from './ledger';

const missingFrom = (ids: ReadonlySet<string>, others: ReadonlySet<string>): string[] =>
  [...ids].filter(id => !others.has(id));

/**
 * The one way to change a community's settings, people, duty or lists. It refreshes every cache,
 * applies the change to open alerts in the same transaction, and tells the phones.
 */
@Injectable()
export class CommunityChanges {
  constructor(
    private readonly engine: Engine,
    private readonly realtime: Realtime,
  ) {}

  /** `concerns` names the only people, besides managers, whose overview changes. */
  apply<Result>(
    communityId: string,
    work: (trx: Queries, before: Staff) => Promise<Result>,
    concerns?: string[],
  ): Promise<Result> {
    return this.engine.run(async ledger => {
      const { staff: before } = await ledger.worldOf(communityId);
      const result = await work(ledger.trx, before);
      const world = await this.endForbiddenDuty(
        ledger,
        await ledger.revise(communityId, 'revision'),
      );
      const after = world.staff;

      await syncDutyDeadlines(ledger.trx, world);
      const archived = [...after.users.values()].filter(
        user => user.archived && before.users.get(user.id)?.archived === false,
      );
      for (const user of archived) await this.signOutEverywhere(ledger, user);
      const news = {
        cameOnDuty: missingFrom(after.onDutyIds, before.onDutyIds),
        wentOffDuty: [
          ...missingFrom(before.onDutyIds, after.onDutyIds),
          ...archived.map(user => user.id),
        ],
      };
      await ledger.reviewOpenAlerts(communityId, { news });

      const audience = concerns ? [...concerns, ...after.managerIds] : [communityId];
      ledger.afterCommit(() => this.realtime.send(audience, 'overview:changed'));
      return result;
    });
  }

  /** Duty ends for a group that someone has left, and for a role that they no longer have. */
  private async endForbiddenDuty(ledger: Ledger, world: World): Promise<World> {
    let changed = false;
    for (const user of world.staff.users.values()) {
      const groupIds = user.dutyGroupIds.filter(id => mayCover(world.staff, user, id));
      const onCall = user.onCall && mayBeOnCall(user);
      if (groupIds.length === user.dutyGroupIds.length && onCall === user.onCall) continue;
      await storeDuty(ledger.trx, user.id, { groupIds, onCall });
      changed = true;
    }
    return changed ? ledger.revise(world.community.id, 'revision') : world;
  }

  private async signOutEverywhere(ledger: Ledger, { id }: User): Promise<void> {
    await ledger.trx.deleteFrom('sessions').where('userId', '=', id).execute();
    await ledger.trx.deleteFrom('signInCodes').where('userId', '=', id).execute();
    ledger.afterCommit(() => this.realtime.disconnect(id));
  }
}
