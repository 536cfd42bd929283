import { type Alert, type AlertState, LIMITS } from '@caregiver-alerts/contract';
import type { AlertsState } from '../services/types';

/** The presses that one row stands for, oldest first. */
export type Fold = readonly [Alert, ...Alert[]];

type Pending = AlertsState['pending'];

/** Alerts share a row only if nothing that the row says, or offers, differs between them. */
const foldKey = (alert: Alert, pending: Pending): string =>
  alert.state === 'closed' || alert.externalDeviceId === null
    ? alert.id
    : JSON.stringify([
        alert.externalDeviceId.toLowerCase(),
        alert.type,
        alert.state,
        alert.ownerId,
        alert.residentId,
        alert.locationId,
        alert.detail,
        pending.get(alert.id),
      ]);

/** `alerts` come oldest first. Open rows keep that order, and the last one closed comes first. */
export const foldAlerts = (
  alerts: readonly Alert[],
  pending: Pending,
): Record<AlertState, Fold[]> => {
  const sections: Record<AlertState, Fold[]> = { untaken: [], taken: [], closed: [] };
  const folds = new Map<string, [Alert, ...Alert[]]>();
  for (const alert of alerts) {
    const key = foldKey(alert, pending);
    const fold = folds.get(key);
    if (fold && fold.length < LIMITS.idsInList) {
      fold.push(alert);
    } else {
      const started: [Alert] = [alert];
      folds.set(key, started);
      sections[alert.state].push(started);
    }
  }
  sections.closed.sort(([a], [b]) => Date.parse(b.closedAt ?? '') - Date.parse(a.closedAt ?? ''));
  return sections;
};

/** The fold that `alert` leads, among `others`. */
export const foldAround = (alert: Alert, others: readonly Alert[], pending: Pending): Fold => {
  const key = foldKey(alert, pending);
  const alike = others.filter(other => other.id !== alert.id && foldKey(other, pending) === key);
  return [alert, ...alike.slice(0, LIMITS.idsInList - 1)];
};

export const otherPressIds = ([, ...others]: Fold): string[] => others.map(({ id }) => id);
