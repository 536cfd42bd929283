// Every person here is fictional.
import { expect } from 'vitest';

export const create = async (manager, list, body) => {
  const answer = await manager.post(`/${list}`, body);
  expect(answer.status, `${list}: ${answer.body.message}`).toBe(201);
  return answer.body;
};

/** For each admin list, the least that creates a record in the scene of `startWing`. */
export const smallestBodies = ({ east, ana, edith }) => ({
  users: { email: 'new@home.example', displayName: 'Noel New', role: 'caregiver' },
  groups: { name: 'South', memberIds: [ana.id] },
  residents: { firstName: 'Otto', lastName: 'Wren', room: '9', groupId: east.id },
  locations: { label: 'Library', kind: 'common' },
  devices: { externalDeviceId: 'Cord-9', locationId: edith.location.id },
  reasons: { label: 'Thirsty' },
  handsets: { label: 'Desk', dialNumber: '201' },
  'feed-keys': { label: 'Second panel' },
  'type-mappings': { sentType: 'low_battery', mappedTo: 'maintenance' },
});

/** One new record in each list, by the list's name. */
export const createOneOfEach = async wing => {
  const records = {};
  for (const [list, body] of Object.entries(smallestBodies(wing)))
    records[list] = await create(wing.manager, list, body);
  return records;
};
