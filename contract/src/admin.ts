import { FEED_ALERT_TYPES } from './alerts';
import type {
  CloseReason,
  DeviceSource,
  Group,
  Handset,
  IsoTime,
  Location,
  Resident,
  User,
} from './records';

/** An archived key is a revoked one. */
export interface FeedKey {
  id: string;
  communityId: string;
  label: string;
  createdAt: IsoTime;
  lastHeartbeatAt: IsoTime | null;
  archived: boolean;
  /** Only in the answer that creates it. */
  key?: string;
}

export const MAPPED_TYPES = [...FEED_ALERT_TYPES, 'other', 'log_only'] as const;
export type MappedType = (typeof MAPPED_TYPES)[number];

/** What one of a panel's own event types means to us. */
export interface TypeMapping {
  id: string;
  communityId: string;
  sentType: string;
  mappedTo: MappedType;
  /** Always false: nothing refers to a mapping, so deleting removes it. */
  archived: boolean;
}

/** The record of each admin list, by its path. */
export interface AdminRecords {
  users: User;
  groups: Group;
  residents: Resident;
  locations: Location;
  devices: DeviceSource;
  reasons: CloseReason;
  handsets: Handset;
  'feed-keys': FeedKey;
  'type-mappings': TypeMapping;
}

export type AdminListName = keyof AdminRecords;

/** `GET /<list>/:id` adds this to the record. */
export interface Usage {
  /** Whether DELETE would archive it. Otherwise it would be removed for good. */
  inUse: boolean;
}

/** `POST /users/:id/code` */
export interface IssuedCode {
  code: string;
  expiresAt: IsoTime;
}

/** `GET /feed-log`: an event that raised no alert, by a manager's choice. */
export interface LoggedEvent {
  id: string;
  at: IsoTime;
  externalDeviceId: string;
  sentType: string | null;
  why: 'log_only' | 'out_of_service';
}

export const LOGGED_EVENTS_LISTED = 100;

/** `GET /exports/<name>?from=&to=` answers CSV. */
export type ExportName = 'alerts' | 'audit';
