import type { Group, User } from '@caregiver-alerts/contract';

/** A community's people and groups, indexed for the questions that the rules ask. */
export interface Staff {
  users: ReadonlyMap<string, User>;
  groups: ReadonlyMap<string, Group>;
  /** Every manager who is not archived, on duty or not. */
  managerIds: readonly string[];
  onDutyIds: ReadonlySet<string>;
  onDutyByGroup: ReadonlyMap<string, readonly string[]>;
  /** Members of each group who are not on duty for it, but still have it on their screen. */
  restingByGroup: ReadonlyMap<string, readonly string[]>;
}

export const indexStaff = (users: User[], groups: Group[]): Staff => {
  const current = users.filter(user => !user.archived);
  const idsOf = (matches: (user: User) => boolean): string[] =>
    current.filter(matches).map(user => user.id);
  const byGroup = (matches: (user: User, groupId: string) => boolean): Map<string, string[]> =>
    new Map(groups.map(({ id }) => [id, idsOf(user => matches(user, id))]));

  return {
    users: new Map(users.map(user => [user.id, user])),
    groups: new Map(groups.map(group => [group.id, group])),
    managerIds: idsOf(user => user.role === 'manager'),
    onDutyIds: new Set(idsOf(user => user.onDuty)),
    onDutyByGroup: byGroup((user, id) => user.dutyGroupIds.includes(id)),
    restingByGroup: byGroup(
      (user, id) => user.groupIds.includes(id) && !user.dutyGroupIds.includes(id),
    ),
  };
};

export const isLiveGroup = (staff: Staff, groupId: string | null | undefined): groupId is string =>
  groupId != null && staff.groups.get(groupId)?.archived === false;

/** A caregiver goes on duty for their own groups, and a manager for any. */
export const mayCover = (staff: Staff, user: User, groupId: string): boolean =>
  !user.archived &&
  isLiveGroup(staff, groupId) &&
  (user.role === 'manager' || user.groupIds.includes(groupId));

export const mayBeOnCall = (user: User): boolean => !user.archived && user.role === 'manager';
