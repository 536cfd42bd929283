import type { GroupCover, Overview, User } from '@caregiver-alerts/contract';
import { listOf } from './words';

/** "Maple Wing and on call", or null when off duty. */
export const describeDuty = (user: User, groups: GroupCover[]): string | null => {
  if (!user.onDuty) return null;
  const names = groups.filter(({ id }) => user.dutyGroupIds.includes(id)).map(({ name }) => name);
  if (names.length === 0) return user.onCall ? 'On call' : 'On duty';
  return `On duty for ${listOf(names)}${user.onCall ? ', and on call' : ''}`;
};

/** The groups that would have nobody on duty if this person kept only `keptGroupIds`. */
export const groupsLeftEmpty = ({ user, groups }: Overview, keptGroupIds: string[]): GroupCover[] =>
  groups.filter(
    ({ id, onDutyUserIds }) =>
      user.dutyGroupIds.includes(id) &&
      !keptGroupIds.includes(id) &&
      onDutyUserIds.every(userId => userId === user.id),
  );
