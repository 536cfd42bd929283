import type { Draft } from './draft';
import { escalationDueAt } from './escalation';
import { pushesFor } from './pushes';
import { reminderDueAt } from './reminders';
import type { Outcome } from './world';

const nextDeadline = (draft: Draft): number | null => {
  const { alert, tracking } = draft;
  if (alert.state === 'closed') return null;
  if (alert.state === 'taken') return reminderDueAt(draft);
  return Math.min(
    reminderDueAt(draft),
    escalationDueAt(draft) ?? Infinity,
    tracking.netAt ?? Infinity,
    tracking.resendAt ?? Infinity,
  );
};

/** Every rule ends here, so no open alert can be left without a next deadline. */
export const conclude = (draft: Draft): Outcome => ({
  record: { alert: draft.alert, tracking: draft.tracking, dueAt: nextDeadline(draft) },
  entries: draft.entries,
  pushes: pushesFor(draft),
});
