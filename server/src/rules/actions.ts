import { isInMyGroups, type Alert, type User } from '@caregiver-alerts/contract';
import { conclude } from './conclude';
import { draftOf, note, type Draft } from './draft';
import { ring } from './reminders';
import { applyResending } from './resending';
import { applySafetyNet } from './safety-net';
import type { AlertRecord, Outcome, World } from './world';

export interface Refused {
  refused: 'not-allowed' | 'wrong-state';
  message: string;
  ownerName?: string;
}

export type Action = (record: AlertRecord, actor: User, world: World) => Outcome | Refused;

export const maySee = (alert: Alert, user: User): boolean =>
  !user.archived && (user.role === 'manager' || isInMyGroups(alert, user));

/** The answer to a repeat, whose first answer was lost. */
const unchanged = (record: AlertRecord): Outcome => ({ record, entries: [], pushes: [] });

const wrongState = ({ state, ownerName }: Alert): Refused => ({
  refused: 'wrong-state',
  message: {
    untaken: 'Nobody has this alert. Take it first.',
    taken: `Already taken by ${ownerName}`,
    closed: 'This alert is already closed.',
  }[state],
  ownerName: ownerName ?? undefined,
});

/** Close and Release are for the owner or a manager, and only while the owner is who they saw. */
const refuseToSettle = (
  { alert, tracking }: AlertRecord,
  actor: User,
  seenOwnerId: string | undefined,
): Refused | undefined => {
  if (alert.state !== 'taken' || (seenOwnerId && seenOwnerId !== alert.ownerId)) {
    return wrongState(alert);
  }
  if (alert.ownerId === actor.id || actor.role === 'manager') return undefined;
  if (tracking.settledBy === actor.id) return wrongState(alert);
  return { refused: 'not-allowed', message: `Only ${alert.ownerName} or a manager can do this.` };
};

export const take: Action = (record, actor, world) => {
  if (record.alert.state === 'taken' && record.alert.ownerId === actor.id) return unchanged(record);
  if (record.alert.state !== 'untaken') return wrongState(record.alert);

  const draft = draftOf(record, world);
  Object.assign(draft.alert, {
    state: 'taken',
    ownerId: actor.id,
    ownerName: actor.displayName,
    takenAt: new Date(world.now).toISOString(),
  } satisfies Partial<Alert>);
  const { tracking } = draft;
  tracking.untakenMs += world.now - tracking.since;
  tracking.since = tracking.remindFrom = world.now;
  tracking.netAt = tracking.resendAt = null;
  draft.headline = 'alert:taken';
  note(draft, 'taken', { actor });
  return conclude(draft);
};

/** It keeps its level and its recipients, and sounds at once for all of them. */
export const returnToUntaken = (draft: Draft, why: { actor?: User; detail?: string }): void => {
  Object.assign(draft.alert, {
    state: 'untaken',
    ownerId: null,
    ownerName: null,
    takenAt: null,
    takenReminders: 0,
    receivedUserIds: [],
  } satisfies Partial<Alert>);
  draft.tracking.since = draft.world.now;
  draft.tracking.settledBy = why.actor?.id ?? draft.before.ownerId;
  ring(draft, draft.world.now);
  draft.headline = 'alert:released';
  note(draft, 'released', why);
};

export const release =
  (seenOwnerId?: string): Action =>
  (record, actor, world) => {
    if (record.alert.state === 'untaken' && record.tracking.settledBy === actor.id) {
      return unchanged(record);
    }
    const refused = refuseToSettle(record, actor, seenOwnerId);
    if (refused) return refused;

    const draft = draftOf(record, world);
    returnToUntaken(draft, { actor });
    applySafetyNet(draft);
    applyResending(draft);
    return conclude(draft);
  };

export const close =
  (outcome: Pick<Alert, 'reasonId' | 'reasonLabel' | 'notes'>, seenOwnerId?: string): Action =>
  (record, actor, world) => {
    if (record.alert.state === 'closed' && record.tracking.settledBy === actor.id) {
      return unchanged(record);
    }
    const refused = refuseToSettle(record, actor, seenOwnerId);
    if (refused) return refused;

    const draft = draftOf(record, world);
    Object.assign(draft.alert, outcome, {
      state: 'closed',
      closedAt: new Date(world.now).toISOString(),
    } satisfies Partial<Alert>);
    draft.tracking.settledBy = actor.id;
    draft.headline = 'alert:closed';
    note(draft, 'closed', { actor });
    return conclude(draft);
  };
