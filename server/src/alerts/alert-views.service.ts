import {
  CLOSED_ALERT_WINDOW_MS,
  isInMyGroups,
  LIMITS,
  type Alert,
  type AlertEvent,
  type AlertScope,
  type AlertWithHistory,
  type User,
} from '@caregiver-alerts/contract';
import { ForbiddenException, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { AuditLog } from '../audit/audit-log';
import type { Caller } from '../auth/access';
import { Clock, MINUTE, toIso } from '../common/clock';
import { Database } from '../database/database';
import { prepared } from '../database/prepared';
import { findVisible } from './visible-alerts';

/** An open Alert Detail refetches itself, and that is still one view. */
const ONE_VIEW_MS = 5 * MINUTE;

/** One statement, so that an alert that closes meanwhile is listed exactly once. */
const selectListed = prepared((db, communityId: string, closedSince: number) => {
  const alerts = db.selectFrom('alerts').select('alert').where('communityId', '=', communityId);
  const latestClosed = alerts
    .where('closedAt', '>', closedSince)
    .orderBy('closedAt', 'desc')
    .limit(LIMITS.closedAlertsListed);
  return alerts
    .where('closedAt', 'is', null)
    .unionAll(db.selectFrom(latestClosed.as('closed')).select('alert'));
});

@Injectable()
export class AlertViews {
  private readonly auditedAt = new LRUCache<string, number>({ max: 10_000 });

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly audit: AuditLog,
  ) {}

  async list(user: User, scope: AlertScope): Promise<Alert[]> {
    if (scope === 'all' && user.role !== 'manager') {
      throw new ForbiddenException('Only a manager can see every alert.');
    }
    const closedSince = this.clock.now() - CLOSED_ALERT_WINDOW_MS;
    const { rows } = await selectListed(this.database.read, user.communityId, closedSince);
    return rows
      .map((row): Alert => JSON.parse(row.alert))
      .filter(alert => scope === 'all' || isInMyGroups(alert, user))
      .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  }

  async show({ user, roster }: Caller, id: string): Promise<AlertWithHistory> {
    const [{ alert }] = await findVisible(this.database.read, user, [id]);
    await this.auditView(user, id);
    return {
      ...alert,
      events: await this.eventsOf(alert),
      notified: alert.notifiedUserIds.map(userId => ({
        userId,
        displayName: roster.users.get(userId)?.displayName ?? 'Former staff',
        received: alert.receivedUserIds.includes(userId),
      })),
    };
  }

  private async eventsOf({ id, version }: Alert): Promise<AlertEvent[]> {
    const rows = await this.database.read
      .selectFrom('alertEvents')
      .selectAll()
      .where('alertId', '=', id)
      .where('version', '<=', version)
      .orderBy('version')
      .execute();
    return rows.map(({ version, at, ...event }) => ({
      id: `${id}.${version}`,
      ...event,
      at: toIso(at),
    }));
  }

  private async auditView({ id: actorId, communityId }: User, subjectId: string): Promise<void> {
    const key = actorId + subjectId;
    if (this.clock.now() - (this.auditedAt.get(key) ?? -Infinity) < ONE_VIEW_MS) return;
    await this.database
      .write(trx =>
        this.audit.record(trx, { communityId, actorId, action: 'alert.view', subjectId }),
      )
      .then(
        () => this.auditedAt.set(key, this.clock.now()),
        // A caregiver must see a call even when the disk is full. The failure is logged.
        () => undefined,
      );
  }
}
