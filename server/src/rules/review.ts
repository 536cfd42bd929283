import { returnToUntaken } from './actions';
import { tellLatecomers } from './circles';
import { conclude } from './conclude';
import { draftOf } from './draft';
import { applyEscalation } from './escalation';
import { applyReminder } from './reminders';
import { applyResending } from './resending';
import { applySafetyNet } from './safety-net';
import type { AlertRecord, Outcome, World } from './world';

/** What has just happened, beyond what the world shows. */
export interface News {
  cameOnDuty?: readonly string[];
  wentOffDuty?: readonly string[];
  /** People whose phones have raised the alarm for this alert. */
  confirmedBy?: readonly string[];
}

/** Brings an alert up to date with the time, the settings and who is on duty and connected. */
export const review = (record: AlertRecord, world: World, news: News = {}): Outcome => {
  const draft = draftOf(record, world);
  const { alert } = draft;
  if (alert.state === 'closed') return conclude(draft);

  // A receipt counts only from someone who was told and is on duty.
  const confirmed = news.confirmedBy?.filter(
    id => world.staff.onDutyIds.has(id) && alert.notifiedUserIds.includes(id),
  );
  if (confirmed?.length)
    alert.receivedUserIds = [...new Set([...alert.receivedUserIds, ...confirmed])];

  if (alert.ownerId && news.wentOffDuty?.includes(alert.ownerId)) {
    returnToUntaken(draft, { detail: `${alert.ownerName} went off duty.` });
  }
  tellLatecomers(draft);

  if (alert.state === 'untaken') {
    // Whoever was told before this spell of duty is sent it again, and has to confirm it again.
    const back = news.cameOnDuty?.filter(id => record.alert.notifiedUserIds.includes(id)) ?? [];
    if (back.length > 0)
      alert.receivedUserIds = alert.receivedUserIds.filter(id => !back.includes(id));
    applyEscalation(draft);
    applySafetyNet(draft);
    applyResending(draft);
    draft.resentIds = [...draft.resentIds, ...back];
  }
  applyReminder(draft);
  return conclude(draft);
};
