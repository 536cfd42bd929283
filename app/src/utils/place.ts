import type { Alert } from '@caregiver-alerts/contract';

type Whereabouts = Pick<Alert, 'room' | 'locationLabel'>;

/** Where to go: "Room 204", "Cottage 3", or the location for a device that is no resident's. */
export const placeOf = ({ room, locationLabel }: Whereabouts): string => {
  if (!room) return locationLabel;
  return /^\p{L}{3}/u.test(room) ? room : `Room ${room}`;
};

/** The location, where it says more than the place does. */
export const spotOf = (where: Whereabouts): string | null =>
  [placeOf(where), where.room, `Room ${where.room}`].includes(where.locationLabel)
    ? null
    : where.locationLabel;
