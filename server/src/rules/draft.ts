import type { Alert, AlertEventKind, AlertEventName, User } from '@caregiver-alerts/contract';
import type { AlertRecord, TimelineEntry, Tracking, World } from './world';

/** A rule's private copy of an alert, so that rules can read as steps and still change no input. */
export interface Draft {
  readonly world: World;
  readonly before: Alert;
  readonly alert: Alert;
  readonly tracking: Tracking;
  readonly entries: TimelineEntry[];
  /** The change that everyone concerned hears of. */
  headline?: AlertEventName;
  /** Whether escalation added whoever is newly told. */
  escalated?: boolean;
  remindedIds: readonly string[];
  resentIds: readonly string[];
}

export const draftOf = ({ alert, tracking }: AlertRecord, world: World): Draft => ({
  world,
  before: alert,
  alert: { ...alert },
  tracking: { ...tracking },
  entries: [],
  remindedIds: [],
  resentIds: [],
});

/** Every change is one timeline entry and one step of the version. */
export const note = (
  { alert, entries, world }: Draft,
  kind: AlertEventKind,
  { actor, detail }: { actor?: User; detail?: string } = {},
): void => {
  alert.version += 1;
  entries.push({
    version: alert.version,
    kind,
    actorId: actor?.id ?? null,
    actorName: actor?.displayName ?? null,
    at: world.now,
    detail: detail ?? null,
  });
};

export const isLoud = ({ alert }: Draft): boolean => alert.priority === 'normal';
