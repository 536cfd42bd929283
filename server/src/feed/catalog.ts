import { FEED_ALERT_TYPES } from '@caregiver-alerts/contract';
import { typeKeyOf } from '../common/match-keys';
import type { Queries, Schema } from '../database/schema';
import { selectDevices, type DeviceRow } from './devices';

type MappedType = Schema['typeMappings']['mappedTo'];

export interface FeedKey {
  id: string;
  label: string;
  revoked: boolean;
}

/** What the feed looks up in one community. It lives as long as the community's revision. */
export class Catalog {
  private readonly devices = new Map<string, DeviceRow>();

  private constructor(
    private readonly communityId: string,
    private readonly keys: Map<string, FeedKey>,
    private readonly types: Map<string, MappedType>,
  ) {}

  static async load(db: Queries, communityId: string): Promise<Catalog> {
    const keys = await db
      .selectFrom('feedKeys')
      .select(['id', 'label', 'archived'])
      .where('communityId', '=', communityId)
      .execute();
    const mappings = await db
      .selectFrom('typeMappings')
      .select(['typeKey', 'mappedTo'])
      .where('communityId', '=', communityId)
      .execute();
    return new Catalog(
      communityId,
      new Map(keys.map(({ id, label, archived }) => [id, { id, label, revoked: archived === 1 }])),
      new Map([
        ...FEED_ALERT_TYPES.map((type): [string, MappedType] => [typeKeyOf(type), type]),
        ...mappings.map((row): [string, MappedType] => [row.typeKey, row.mappedTo]),
      ]),
    );
  }

  key(id: string): FeedKey {
    return this.keys.get(id) ?? { id, label: 'A deleted key', revoked: true };
  }

  /** A type that is missing or unknown is still a call. */
  typeOf(sentType: string | null): MappedType {
    return this.types.get(typeKeyOf(sentType ?? '')) ?? 'other';
  }

  async device(db: Queries, deviceKey: string): Promise<DeviceRow | undefined> {
    const device =
      this.devices.get(deviceKey) ??
      (await selectDevices(db, this.communityId)
        .where('deviceKey', '=', deviceKey)
        .executeTakeFirst());
    if (device) this.devices.set(deviceKey, device);
    return device;
  }
}
