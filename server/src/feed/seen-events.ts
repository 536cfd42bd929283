import type { Alert } from '@caregiver-alerts/contract';
import { sql } from 'kysely';
import { deviceKeyOf } from '../common/match-keys';
import { prepared } from '../database/prepared';
import type { Queries } from '../database/schema';

export interface SeenEvent {
  /** Null for an event that was only logged. */
  alertId: string | null;
  deviceKey: string;
}

const selectSeen = prepared((db, communityId: string, eventIds: string[]) =>
  db
    .selectFrom('alerts')
    .select(['sourceEventId', 'alert', sql<string | null>`null`.as('externalDeviceId')])
    .where('communityId', '=', communityId)
    .where('sourceEventId', 'in', eventIds)
    .unionAll(
      db
        .selectFrom('feedLog')
        .select(['sourceEventId', sql<string>`''`.as('alert'), 'externalDeviceId'])
        .where('communityId', '=', communityId)
        .where('sourceEventId', 'in', eventIds),
    ),
);

/** Which of these event ids have been posted before, whether or not they raised an alert. */
export const findSeenEvents = async (
  db: Queries,
  communityId: string,
  eventIds: string[],
): Promise<Map<string, SeenEvent>> => {
  const { rows } = await selectSeen(db, communityId, eventIds);
  return new Map(
    rows.map(row => {
      const alert: Alert | undefined = row.alert ? JSON.parse(row.alert) : undefined;
      const deviceKey = deviceKeyOf(alert?.externalDeviceId ?? row.externalDeviceId ?? '');
      return [row.sourceEventId, { alertId: alert?.id ?? null, deviceKey }];
    }),
  );
};
