import { Injectable } from '@nestjs/common';
import { inChunks } from '../database/batches';
import type { Ledger } from '../engine/ledger';

/** Marks the records that alerts name, so that deleting one archives it. */
@Injectable()
export class AlertReferences {
  private readonly stored = new Set<string>();

  async mark(ledger: Ledger, recordIds: (string | null)[]): Promise<void> {
    const fresh = [...new Set(recordIds)].filter(
      (id): id is string => id !== null && !this.stored.has(id),
    );
    for (const chunk of inChunks(fresh)) {
      await ledger.trx
        .insertInto('alertReferences')
        .values(chunk.map(recordId => ({ recordId })))
        .onConflict(conflict => conflict.doNothing())
        .execute();
      ledger.afterCommit(() => chunk.forEach(id => this.stored.add(id)));
    }
  }
}
