import { describe, expect, test } from 'vitest';
import { describePress, toSteps } from '../src/screens/AlertDetail/describe';
import { foldAlerts } from '../src/utils/foldAlerts';
import { placeOf } from '../src/utils/place';
import { formatClock, formatDuration } from '../src/utils/time';
import { initialsOf } from '../src/utils/words';

describe('folding', () => {
  const press = (id, fields = {}) => ({
    id,
    externalDeviceId: 'P-1',
    type: 'pendant',
    state: 'untaken',
    ownerId: null,
    ...fields,
  });
  const idsOf = folds => folds.map(fold => fold.map(({ id }) => id).join('+'));

  test('joins presses of one device and type, at the place of the oldest', () => {
    const alerts = [
      press('a'),
      press('b', { externalDeviceId: 'P-2' }),
      press('c', { externalDeviceId: 'p-1' }),
      press('d', { type: 'fall' }),
    ];
    expect(idsOf(foldAlerts(alerts, new Map()).untaken)).toEqual(['a+c', 'b', 'd']);
  });

  test('keeps apart owners, pending actions, different troubles and alerts with no device', () => {
    const taken = (id, ownerId) => press(id, { state: 'taken', ownerId });
    const alerts = [
      ...[taken('a', 'ana'), taken('b', 'ben'), taken('c', 'ana'), taken('d', 'ana')],
      ...['e', 'f'].map(id => press(id, { type: 'trouble', detail: id })),
      ...['g', 'h'].map(id => press(id, { externalDeviceId: null })),
    ];
    const sections = foldAlerts(alerts, new Map([['d', 'close']]));
    expect(idsOf(sections.taken)).toEqual(['a+c', 'b', 'd']);
    expect(idsOf(sections.untaken)).toEqual(['e', 'f', 'g', 'h']);
  });

  test('lists closed alerts singly, the last closed first', () => {
    const closed = (id, hour) =>
      press(id, { state: 'closed', closedAt: `2027-01-06T0${hour}:00:00Z` });
    expect(
      idsOf(foldAlerts([closed('a', 1), closed('b', 3), closed('c', 2)], new Map()).closed),
    ).toEqual(['b', 'c', 'a']);
  });
});

test.for([
  [-5, '0 s'],
  [59.9, '59 s'],
  [239, '3 min'],
  [3600, '1 h'],
  [3900, '1 h 5 min'],
  [180_000, '2 d'],
])('an age of %s s reads "%s"', ([seconds, words]) => {
  expect(formatDuration(seconds * 1000)).toBe(words);
});

test("times are in the community's zone, on both sides of a clock change", () => {
  expect(formatClock('2027-03-14T06:59:00Z', 'America/New_York')).toBe('1:59 AM');
  expect(formatClock('2027-03-14T07:00:00Z', 'America/New_York')).toBe('3:00 AM');
});

test.for([
  [null, null],
  ['2027-01-06T05:59:30.000Z', null],
  ['2027-01-06T05:50:30.000Z', 'pressed 9 min earlier'],
  ['2027-01-06T07:00:00.000Z', 'the sender’s clock is 1 h ahead'],
  ['01/06/27', 'the sender gave the time as “01/06/27”'],
  ['2027', 'the sender gave the time as “2027”'],
])('a press that occurred at %s is described as: %s', ([occurredAt, words]) => {
  expect(describePress({ occurredAt, createdAt: '2027-01-06T06:00:00.000Z' })).toBe(words);
});

test('the timeline folds only unbroken runs of reminders', () => {
  const kinds = ['created', 'reminded', 'reminded', 'escalated', 'escalated', 'reminded'];
  const steps = toSteps(kinds.map(kind => ({ kind, detail: null })));
  expect(steps.map(({ count }) => count)).toEqual([1, 2, 1, 1, 1]);
});

test.for([
  ['204', 'Room 204'],
  ['B12', 'Room B12'],
  ['Room 9', 'Room 9'],
  ['Cottage 3', 'Cottage 3'],
  [null, 'Garden'],
])('room %s is shown as "%s"', ([room, place]) => {
  expect(placeOf({ room, locationLabel: 'Garden' })).toBe(place);
});

test('initials survive accents, punctuation and a single name', () => {
  expect(["élodie de l'Isle", '(Sam) O’Brien', 'Ana', '…'].map(initialsOf)).toEqual([
    'ÉL',
    'SO',
    'A',
    '?',
  ]);
});
