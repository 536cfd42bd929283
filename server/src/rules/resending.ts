import type { Draft } from './draft';

const RESEND_MS = 5000;

/** Those who were told, are on duty and are connected, but have not confirmed. */
const awaitedIds = ({ alert, world }: Draft): string[] => {
  const confirmed = new Set(alert.receivedUserIds);
  return alert.notifiedUserIds.filter(
    id => world.connected.has(id) && world.staff.onDutyIds.has(id) && !confirmed.has(id),
  );
};

/** An untaken alert is sent again to each phone that should have confirmed it and has not. */
export const applyResending = (draft: Draft): void => {
  const { tracking, world } = draft;
  const awaited = awaitedIds(draft);
  if (awaited.length === 0) {
    tracking.resendAt = null;
    return;
  }
  if (tracking.resendAt !== null) {
    if (world.now < tracking.resendAt) return;
    draft.resentIds = awaited;
  }
  tracking.resendAt = world.now + RESEND_MS;
};
