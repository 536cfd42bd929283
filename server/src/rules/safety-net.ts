import { escalationGroupsOf, nameCircles, tell } from './circles';
import { isLoud, note, type Draft } from './draft';
import { isLiveGroup } from './staff';
import type { Circle } from './world';

const RECEIPT_WAIT_MS = 15_000;

const circlesLeft = (draft: Draft): Circle[] =>
  [
    ...escalationGroupsOf(draft).filter(id => isLiveGroup(draft.world.staff, id)),
    'managers',
    'everyone',
  ].filter(circle => !draft.tracking.circles.includes(circle));

/** Tells circle after circle until one has somebody on duty who had not been told. */
const widen = (draft: Draft, circles: Circle[], why: string): void => {
  const { world } = draft;
  const told: Circle[] = [];
  for (const circle of circles) {
    const added = tell(draft, circle);
    if (added.length > 0) told.push(circle);
    if (added.some(id => world.staff.onDutyIds.has(id))) break;
  }
  const result = told.length > 0 ? `Told ${nameCircles(world, told)}.` : 'Nobody else is on duty.';
  note(draft, 'notified', { detail: `${why} ${result}` });
};

/** Makes sure that an untaken alert reaches a phone that confirms it, or else more people. */
export const applySafetyNet = (draft: Draft): void => {
  const { alert, tracking, world } = draft;
  const isOnDuty = (id: string): boolean => world.staff.onDutyIds.has(id);
  const someoneIsOnDuty = alert.notifiedUserIds.some(isOnDuty);

  if (!isLoud(draft)) {
    if (!someoneIsOnDuty && !tracking.circles.includes('managers')) {
      widen(draft, ['managers'], 'Nobody was on duty.');
    }
    return;
  }

  const isHeard = alert.receivedUserIds.some(id => isOnDuty(id) && world.connected.has(id));
  const circles = isHeard ? [] : circlesLeft(draft);
  if (circles.length === 0) {
    tracking.netAt = null;
    return;
  }

  // After an outage, phones get the whole wait afresh, to reconnect.
  tracking.netAt = Math.max(
    tracking.netAt ?? world.now + RECEIPT_WAIT_MS,
    world.awakeSince + RECEIPT_WAIT_MS,
  );
  if (someoneIsOnDuty && world.now < tracking.netAt) return;

  const unheard =
    alert.receivedUserIds.length > 0
      ? 'The phones that confirmed it are out of reach.'
      : 'No phone confirmed it within 15 s.';
  widen(draft, circles, someoneIsOnDuty ? unheard : 'Nobody was on duty.');
  tracking.netAt = circlesLeft(draft).length > 0 ? world.now + RECEIPT_WAIT_MS : null;
};
