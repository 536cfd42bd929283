import type { Alert } from '@caregiver-alerts/contract';
import { nameCircles, tell } from './circles';
import { conclude } from './conclude';
import { draftOf, note } from './draft';
import { applyResending } from './resending';
import { applySafetyNet } from './safety-net';
import { isLiveGroup } from './staff';
import type { Circle, Outcome, World } from './world';

/** Who and where a device is. An alert keeps these as they were when it was raised. */
export interface Place extends Pick<
  Alert,
  | 'externalDeviceId'
  | 'residentId'
  | 'residentName'
  | 'room'
  | 'careNoteFlag'
  | 'locationId'
  | 'locationLabel'
> {
  /** The resident's group, then the location's. */
  groupIds: (string | null)[];
}

export interface Call extends Pick<
  Alert,
  'id' | 'sourceEventId' | 'type' | 'occurredAt' | 'detail'
> {
  place: Place;
}

const firstCircles = ({ type, place }: Call, groupId: string | null): Circle[] => {
  if (place.locationId === null) return ['managers'];
  const nearby = groupId ?? 'everyone';
  return type === 'trouble' ? [nearby, 'managers'] : [nearby];
};

export const raise = (call: Call, world: World): Outcome => {
  const { place } = call;
  const groupId = place.groupIds.find(id => isLiveGroup(world.staff, id)) ?? null;
  const createdAt = new Date(world.now).toISOString();
  const draft = draftOf(
    {
      alert: {
        id: call.id,
        communityId: world.community.id,
        sourceEventId: call.sourceEventId,
        externalDeviceId: place.externalDeviceId,
        residentId: place.residentId,
        locationId: place.locationId,
        groupId,
        type: call.type,
        priority: call.type === 'maintenance' ? 'maintenance' : 'normal',
        state: 'untaken',
        ownerId: null,
        ownerName: null,
        escalationLevel: 0,
        notifiedUserIds: [],
        receivedUserIds: [],
        createdAt,
        takenAt: null,
        closedAt: null,
        lastReminderAt: createdAt,
        takenReminders: 0,
        reasonId: null,
        reasonLabel: null,
        notes: null,
        residentName: place.residentName,
        room: place.room,
        locationLabel: place.locationLabel,
        careNoteFlag: place.careNoteFlag,
        occurredAt: call.occurredAt,
        detail: call.detail,
        version: 0,
      },
      tracking: {
        circles: [],
        untakenMs: 0,
        since: world.now,
        remindFrom: world.now,
        netAt: null,
        resendAt: null,
        pastLastLevel: false,
        settledBy: null,
      },
      dueAt: null,
    },
    world,
  );

  draft.headline = 'alert:new';
  note(draft, 'created');
  const told = firstCircles(call, groupId).filter(circle => tell(draft, circle).length > 0);
  if (told.length > 0) note(draft, 'notified', { detail: `Told ${nameCircles(world, told)}.` });
  applySafetyNet(draft);
  applyResending(draft);
  return conclude(draft);
};
