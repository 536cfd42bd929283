import type { IsoTime, User } from './records';

/** The types that a safety system can send by name. */
export const FEED_ALERT_TYPES = [
  'pendant',
  'pull_cord',
  'fall',
  'check_in_missed',
  'maintenance',
] as const;

/** `other` is a call of a type we do not know; `trouble` is the system reporting on itself. */
export const ALERT_TYPES = [...FEED_ALERT_TYPES, 'other', 'trouble'] as const;

export type AlertType = (typeof ALERT_TYPES)[number];
export type AlertPriority = 'normal' | 'maintenance';
export type AlertState = 'untaken' | 'taken' | 'closed';
export type AlertScope = 'mine' | 'all';

export const ALERT_TYPE_LABELS: Record<AlertType, string> = {
  pendant: 'Pendant',
  pull_cord: 'Pull cord',
  fall: 'Fall',
  check_in_missed: 'Missed check-in',
  maintenance: 'Maintenance',
  other: 'Call',
  trouble: 'System trouble',
};

export interface Alert {
  id: string;
  communityId: string;
  sourceEventId: string;
  /** The safety system's id for the device. Null for trouble that concerns no device. */
  externalDeviceId: string | null;
  residentId: string | null;
  /** Null for an unknown device, and for trouble that concerns no device. */
  locationId: string | null;
  groupId: string | null;
  type: AlertType;
  priority: AlertPriority;
  state: AlertState;
  ownerId: string | null;
  ownerName: string | null;
  escalationLevel: number;
  notifiedUserIds: string[];
  receivedUserIds: string[];
  createdAt: IsoTime;
  takenAt: IsoTime | null;
  closedAt: IsoTime | null;
  /** When it last rang: at creation, at each release and at each reminder, taken or not. */
  lastReminderAt: IsoTime;
  /** Reminders since it was taken. The owner hears each; managers hear the second on. */
  takenReminders: number;
  reasonId: string | null;
  reasonLabel: string | null;
  notes: string | null;
  residentName: string | null;
  room: string | null;
  locationLabel: string;
  careNoteFlag: boolean;
  /** The sender's own time: ISO 8601 in UTC when we understood it, otherwise its text. */
  occurredAt: string | null;
  /** The type as sent, for `other`; what is wrong, for `trouble`. Never goes in a notification. */
  detail: string | null;
  /** Rises with each AlertEvent. A receipt is not one, so an equal version may list more receipts. */
  version: number;
}

export type AlertEventKind =
  'created' | 'notified' | 'taken' | 'released' | 'escalated' | 'reminded' | 'closed';

export interface AlertEvent {
  id: string;
  alertId: string;
  kind: AlertEventKind;
  actorId: string | null;
  actorName: string | null;
  at: IsoTime;
  /** Why it happened, as a sentence for the timeline, where the kind alone does not say. */
  detail: string | null;
}

export interface NotifiedPerson {
  userId: string;
  displayName: string;
  received: boolean;
}

/** `GET /alerts/:id` */
export interface AlertWithHistory extends Alert {
  events: AlertEvent[];
  notified: NotifiedPerson[];
}

export interface TakeRequest {
  /** The other presses of a folded row. All of them change, or none. */
  alsoIds?: string[];
}

export interface ReleaseRequest extends TakeRequest {
  /** The owner that the sender saw, so that a late request cannot undo someone else's Take. */
  ownerId?: string;
}

export interface CloseRequest extends ReleaseRequest {
  reasonId: string;
  notes?: string;
}

/** Whether an alert belongs under a person's "My groups". */
export const isInMyGroups = (
  alert: Pick<Alert, 'groupId' | 'notifiedUserIds' | 'ownerId'>,
  user: Pick<User, 'id' | 'groupIds' | 'dutyGroupIds'>,
): boolean =>
  alert.ownerId === user.id ||
  alert.notifiedUserIds.includes(user.id) ||
  (alert.groupId !== null &&
    (user.groupIds.includes(alert.groupId) || user.dutyGroupIds.includes(alert.groupId)));

export const MAINTENANCE_REMINDER_SEC = 60;

export const reminderIntervalSec = (priority: AlertPriority, repeatIntervalSec: number): number =>
  priority === 'maintenance' ? MAINTENANCE_REMINDER_SEC : repeatIntervalSec;

/** How long a closed alert stays on Activity. */
export const CLOSED_ALERT_WINDOW_MS = 12 * 60 * 60 * 1000;
