import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { SECOND } from '../common/clock';
import { inChunks } from '../database/batches';
import { Database } from '../database/database';
import { Realtime } from '../realtime/realtime.service';
import { Vitals } from './vitals.service';

/** Once servers can hear each other again, makes up for whatever did not cross between them. */
@Injectable()
export class CatchUp {
  private isNeeded = false;

  constructor(
    private readonly database: Database,
    private readonly realtime: Realtime,
    private readonly vitals: Vitals,
  ) {
    realtime.on('relayLoss', () => (this.isNeeded = true));
  }

  @Interval(SECOND)
  async run(): Promise<void> {
    if (!this.isNeeded || this.vitals.isStalled) return;
    this.isNeeded = false;
    this.realtime.sendEverywhere('server:resync');
    await this.dropSignedOutPhones().catch(() => (this.isNeeded = true));
  }

  private async dropSignedOutPhones(): Promise<void> {
    for (const hashes of inChunks(this.realtime.phonesHere().map(phone => phone.tokenHash))) {
      const rows = await this.database.read
        .selectFrom('sessions')
        .select('tokenHash')
        .where('tokenHash', 'in', hashes)
        .execute();
      const valid = new Set(rows.map(row => row.tokenHash));
      for (const hash of hashes) if (!valid.has(hash)) this.realtime.disconnect(hash);
    }
  }
}
