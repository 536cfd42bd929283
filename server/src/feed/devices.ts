import type { SelectQueryBuilder } from 'kysely';
import type { Queries, Schema } from '../database/schema';
import type { Place } from '../rules/raise';

export interface DeviceRow {
  id: string;
  externalDeviceId: string;
  outOfServiceUntil: number | null;
  residentId: string | null;
  firstName: string | null;
  lastName: string | null;
  room: string | null;
  careNoteFlag: number | null;
  residentGroupId: string | null;
  locationId: string;
  locationLabel: string;
  locationGroupId: string | null;
}

/** Archived records are included: their devices must still raise an alert. */
export const selectDevices = (
  db: Queries,
  communityId: string,
): SelectQueryBuilder<Schema, 'devices', DeviceRow> =>
  db
    .selectFrom('devices')
    .innerJoin('locations', 'locations.id', 'devices.locationId')
    .leftJoin('residents', 'residents.id', 'devices.residentId')
    .select([
      'devices.id',
      'externalDeviceId',
      'outOfServiceUntil',
      'residentId',
      'firstName',
      'lastName',
      'room',
      'careNoteFlag',
      'residents.groupId as residentGroupId',
      'locationId',
      'locations.label as locationLabel',
      'locations.groupId as locationGroupId',
    ])
    .where('devices.communityId', '=', communityId) as SelectQueryBuilder<
    Schema,
    'devices',
    DeviceRow
  >;

export const placeOf = (device: DeviceRow): Place => ({
  externalDeviceId: device.externalDeviceId,
  residentId: device.residentId,
  residentName: device.residentId && `${device.firstName} ${device.lastName}`.trim(),
  room: device.room,
  careNoteFlag: device.careNoteFlag === 1,
  locationId: device.locationId,
  locationLabel: device.locationLabel,
  groupIds: [device.residentGroupId, device.locationGroupId],
});

/** The records that an alert from this device can name. */
export const recordIdsOf = (device: DeviceRow): (string | null)[] => [
  device.id,
  device.residentId,
  device.locationId,
  device.residentGroupId,
  device.locationGroupId,
];

/** For an alert that no registered device is behind. It goes to the managers. */
export const nowhere = (locationLabel: string, externalDeviceId: string | null = null): Place => ({
  externalDeviceId,
  residentId: null,
  residentName: null,
  room: null,
  careNoteFlag: false,
  locationId: null,
  locationLabel,
  groupIds: [],
});
