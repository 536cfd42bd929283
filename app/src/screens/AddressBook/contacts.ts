import type { ConversationRequest, Group, Handset, User } from '@caregiver-alerts/contract';
import { countOf } from '../../utils/words';

interface Listed {
  id: string;
  name: string;
  detail: string;
}

export type Contact =
  | (Listed & { kind: 'person' | 'group'; /** Who a text goes to. */ memberIds: string[] })
  | (Listed & { kind: 'handset' });

export interface Directory {
  users: User[];
  groups: Group[];
}

export interface ContactSection {
  title: string;
  data: Contact[];
}

export const contactSections = (
  { users, groups }: Directory,
  handsets: Handset[],
  userId: string,
): ContactSection[] => {
  const colleagues = users.filter(user => !user.archived && user.id !== userId);
  const colleagueIds = new Set(colleagues.map(user => user.id));
  const activeGroups = groups.filter(group => !group.archived);

  const people = colleagues.map((user): Contact => {
    const theirGroups = activeGroups.filter(group => user.groupIds.includes(group.id));
    const detail = [
      user.onDuty ? 'On duty' : 'Off duty',
      ...(user.role === 'manager' ? ['Manager'] : []),
      ...theirGroups.map(group => group.name),
    ].join(' · ');
    return { kind: 'person', id: user.id, name: user.displayName, detail, memberIds: [user.id] };
  });
  const teams = activeGroups.map(({ id, name, memberIds: everyone }): Contact => {
    const memberIds = everyone.filter(memberId => colleagueIds.has(memberId));
    return { kind: 'group', id, name, detail: countOf(memberIds.length, 'colleague'), memberIds };
  });
  const phones = handsets
    .filter(handset => !handset.archived)
    .map(({ id, label, dialNumber }): Contact => ({
      kind: 'handset',
      id,
      name: label,
      detail: dialNumber,
    }));

  return Object.entries({ Caregivers: people, Groups: teams, Handsets: phones }).map(
    ([title, data]) => ({ title, data: data.sort((a, b) => a.name.localeCompare(b.name)) }),
  );
};

/** One group picked alone gives the conversation its name. */
export const conversationWith = (picked: Contact[]): ConversationRequest => ({
  memberIds: [
    ...new Set(picked.flatMap(contact => ('memberIds' in contact ? contact.memberIds : []))),
  ],
  title: picked.length === 1 && picked[0]?.kind === 'group' ? picked[0].name : null,
});
