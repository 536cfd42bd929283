import { HttpException } from '@nestjs/common';
import { v7 as timeOrderedId } from 'uuid';
import { deviceKeyOf } from '../common/match-keys';
import type { Schema } from '../database/schema';
import type { Ledger } from '../engine/ledger';
import { raise } from '../rules/raise';
import type { World } from '../rules/world';
import type { Catalog, FeedKey } from './catalog';
import { nowhere, placeOf, recordIdsOf, type DeviceRow } from './devices';
import { keyRefused } from './feed-senders.service';
import { readOccurredAt, type FeedPost } from './read-post';
import type { SeenEvent } from './seen-events';
import { refusalsOf, type Troubles } from './troubles.service';

export interface FeedAnswer {
  /** 201 for a new alert, 200 for a repeat, 202 for an event that was only logged. */
  status: 200 | 201 | 202;
  alertId: string | null;
}

/** Decides what each of one community's posts is: a call, a repeat, noise or trouble. */
export class Intake {
  /** The records that its new alerts name. */
  readonly namedIds: (string | null)[] = [];

  constructor(
    private readonly ledger: Ledger,
    private readonly world: World,
    private readonly catalog: Catalog,
    private readonly seen: Map<string, SeenEvent>,
    private readonly troubles: Troubles,
  ) {}

  /** Returns a refusal and does not throw it, so that the trouble it raises is stored. */
  async receive(
    keyId: string,
    post: FeedPost | HttpException,
  ): Promise<FeedAnswer | HttpException> {
    const key = this.catalog.key(keyId);
    if (post instanceof HttpException) {
      if (key.revoked) return this.refuseRevoked(key);
      const message = `The feed "${key.label}" is sending calls that cannot be read. ${post.message}`;
      await this.report(refusalsOf(keyId), message);
      return post;
    }

    const deviceKey = deviceKeyOf(post.deviceId);
    const device = await this.catalog.device(this.ledger.trx, deviceKey);
    const type = this.catalog.typeOf(post.type);
    const isOutOfService = (device?.outOfServiceUntil ?? 0) > this.world.now;
    const isNoise = isOutOfService || type === 'log_only';
    if (key.revoked) return isNoise ? keyRefused() : this.refuseRevoked(key, device);

    const earlier = this.seen.get(post.eventId);
    if (earlier) {
      if (earlier.deviceKey !== deviceKey && !isNoise) {
        const message = `The feed "${key.label}" gave one event id to two devices, so a call may have been missed.`;
        await this.report(`reused:${device?.id ?? keyId}`, message, device);
      }
      return { status: 200, alertId: earlier.alertId };
    }

    if (isNoise) {
      await this.logOnly(post, isOutOfService ? 'out_of_service' : 'log_only');
      this.seen.set(post.eventId, { alertId: null, deviceKey });
      return { status: 202, alertId: null };
    }

    const id = timeOrderedId();
    const call = {
      id,
      sourceEventId: post.eventId,
      type,
      detail: type === 'other' ? post.type : null,
      occurredAt: readOccurredAt(post.occurredAt, this.world.community.timezone),
      place: device ? placeOf(device) : nowhere(`Unknown device ${post.deviceId}`, post.deviceId),
    };
    this.ledger.enter(raise(call, this.world));
    this.seen.set(post.eventId, { alertId: id, deviceKey });
    if (device) this.namedIds.push(...recordIdsOf(device));
    return { status: 201, alertId: id };
  }

  private async refuseRevoked(key: FeedKey, device?: DeviceRow): Promise<HttpException> {
    const message = `The feed "${key.label}" is using a revoked key, so a call may have been missed.`;
    await this.report(`revoked:${device?.id ?? key.id}`, message, device);
    return keyRefused();
  }

  private report(cause: string, message: string, device?: DeviceRow): Promise<void> {
    const communityId = this.world.community.id;
    if (device) this.namedIds.push(...recordIdsOf(device));
    return this.troubles.report(this.ledger, {
      communityId,
      cause,
      message,
      place: device && placeOf(device),
    });
  }

  private async logOnly(post: FeedPost, why: Schema['feedLog']['why']): Promise<void> {
    await this.ledger.trx
      .insertInto('feedLog')
      .values({
        id: timeOrderedId(),
        communityId: this.world.community.id,
        at: this.world.now,
        sourceEventId: post.eventId,
        externalDeviceId: post.deviceId,
        sentType: post.type,
        why,
      })
      .execute();
  }
}
