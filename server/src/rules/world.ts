import type { Alert, AlertEventKind, AlertEventName, Community } from '@caregiver-alerts/contract';
import type { Staff } from './staff';

/** The people who have a phone connected. */
export type Connected = ReadonlyMap<string, { canSound: boolean }>;

/** Everything outside an alert that the rules may look at. Times are epoch milliseconds. */
export interface World {
  now: number;
  community: Community;
  staff: Staff;
  connected: Connected;
  /** When the last outage ended. */
  awakeSince: number;
}

/** A set of people that an alert can reach: the managers, everyone on duty, or a group's id. */
export type Circle = 'managers' | 'everyone' | (string & {});

/** What the rules remember about an alert. It is stored as JSON, so a change needs a migration. */
export interface Tracking {
  /** The circles told so far. Whoever joins one later is told too. */
  circles: Circle[];
  /** Time spent untaken before `since`. */
  untakenMs: number;
  /** When it entered its state. */
  since: number;
  /** When the current reminder interval began. */
  remindFrom: number;
  /** When the safety net widens unless a receipt comes. */
  netAt: number | null;
  resendAt: number | null;
  /** Whether it has gone past the last escalation level. */
  pastLastLevel: boolean;
  /** Who last released or closed it, so that their repeat is known for one. */
  settledBy: string | null;
}

export interface AlertRecord {
  alert: Alert;
  tracking: Tracking;
  dueAt: number | null;
}

export interface TimelineEntry {
  version: number;
  kind: AlertEventKind;
  actorId: string | null;
  actorName: string | null;
  at: number;
  detail: string | null;
}

export interface Push {
  event: AlertEventName;
  userIds: string[];
}

/** What a rule decided: the record to store, its new timeline entries, and who hears of it. */
export interface Outcome {
  record: AlertRecord;
  entries: TimelineEntry[];
  pushes: Push[];
}
