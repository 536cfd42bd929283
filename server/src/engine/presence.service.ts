import { BadRequestException, Injectable } from '@nestjs/common';
import { setTimeout as sleep } from 'node:timers/promises';
import { gathering, inChunks } from '../database/batches';
import { toFlag, type Schema } from '../database/schema';
import { Realtime, type Phone } from '../realtime/realtime.service';
import { syncDutyDeadlines } from './duty-store';
import { Engine } from './engine.service';
import type { Ledger } from './ledger';

/** Lets a wave of reconnecting phones share a few commits. */
const GATHER_MS = 50;

type Change = [userId: string, communityId: string];

/** Keeps the `presence` table true to this server's sockets, so every server knows who is connected. */
@Injectable()
export class Presence {
  readonly serverId = crypto.randomUUID();
  private readonly phonesByUser = new Map<string, Phone[]>();
  /** The community of each person whose row is out of date. */
  private readonly unsaved = new Map<string, string>();
  private saving: Promise<void> | undefined;
  private isStopped = false;

  /** Resolves once every change so far is stored. */
  readonly save = gathering<void, void>(async take => {
    await sleep(GATHER_MS);
    take();
    const changes = [...this.unsaved];
    this.unsaved.clear();
    if (!this.isStopped && changes.length > 0) {
      this.saving = this.engine
        .run(ledger => this.store(ledger, changes))
        // The next heartbeat tries again.
        .catch(() =>
          changes.forEach(([userId, communityId]) => this.unsaved.set(userId, communityId)),
        );
    }
    await this.saving;
    return [];
  });

  constructor(
    private readonly engine: Engine,
    private readonly realtime: Realtime,
  ) {
    realtime.on('connected', phone => void this.update(phone, true));
    realtime.on('disconnected', phone => void this.update(phone, false));
    realtime.handle('phone:status', async (phone, { canSound }) => {
      if (typeof canSound !== 'boolean')
        throw new BadRequestException('canSound must be true or false.');
      phone.canSound = canSound;
      await this.update(phone, true);
    });
  }

  stop(): void {
    this.isStopped = true;
  }

  /** For when another server took this one for dead and removed its rows. */
  markAllUnsaved(): void {
    for (const phone of this.realtime.phonesHere())
      this.unsaved.set(phone.userId, phone.communityId);
  }

  async forgetServers(ledger: Ledger, serverIds: string[]): Promise<void> {
    await ledger.trx.deleteFrom('servers').where('id', 'in', serverIds).execute();
    const rows = await ledger.trx
      .deleteFrom('presence')
      .where('serverId', 'in', serverIds)
      .returning(['userId', 'communityId'])
      .execute();
    await this.actOn(
      ledger,
      rows.map(row => [row.userId, row.communityId]),
    );
  }

  private update(phone: Phone, isConnected: boolean): Promise<void> {
    const phones = (this.phonesByUser.get(phone.userId) ?? []).filter(other => other !== phone);
    if (isConnected) phones.push(phone);
    if (phones.length > 0) this.phonesByUser.set(phone.userId, phones);
    else this.phonesByUser.delete(phone.userId);
    this.unsaved.set(phone.userId, phone.communityId);
    return this.save();
  }

  private async store(ledger: Ledger, changes: Change[]): Promise<void> {
    const { serverId } = this;
    for (const chunk of inChunks(changes)) {
      await ledger.trx
        .deleteFrom('presence')
        .where(
          'userId',
          'in',
          chunk.map(([userId]) => userId),
        )
        .where('serverId', '=', serverId)
        .execute();
      const rows = chunk.flatMap(([userId, communityId]): Schema['presence'][] => {
        const phones = this.phonesByUser.get(userId);
        if (!phones) return [];
        return [
          { serverId, userId, communityId, canSound: toFlag(phones.some(phone => phone.canSound)) },
        ];
      });
      if (rows.length > 0) await ledger.trx.insertInto('presence').values(rows).execute();
    }
    await this.actOn(ledger, changes);
  }

  private async actOn(ledger: Ledger, changes: Change[]): Promise<void> {
    for (const communityId of new Set(changes.map(([, id]) => id))) {
      const userIds = changes.filter(([, id]) => id === communityId).map(([userId]) => userId);
      const world = await ledger.revise(communityId, 'presenceRevision');
      await syncDutyDeadlines(ledger.trx, world);
      await ledger.reviewOpenAlerts(communityId, { naming: userIds });
      ledger.afterCommit(() => this.realtime.send([...world.staff.managerIds], 'overview:changed'));
    }
  }
}
