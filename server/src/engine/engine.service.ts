import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { CannotStoreException, Database } from '../database/database';
import { Realtime } from '../realtime/realtime.service';
import { Rosters } from '../roster/rosters.service';
import { findDue } from './alert-store';
import { Deadlines } from './deadlines.service';
import { Ledger } from './ledger';
import { Vitals } from './vitals.service';

/** Small enough that a new call never waits long behind a wave of reminders. */
const DUE_ALERTS_A_COMMIT = 100;

/** The one way that an alert changes: decide, store, and only then push. */
@Injectable()
export class Engine {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly rosters: Rosters,
    private readonly realtime: Realtime,
    private readonly deadlines: Deadlines,
    private readonly vitals: Vitals,
  ) {
    deadlines.onDue('alerts', () =>
      this.run(async ledger => {
        const due = await findDue(ledger.trx, ledger.now, DUE_ALERTS_A_COMMIT);
        for (const record of due) await ledger.review(record);
      }),
    );
  }

  async run<Result>(work: (ledger: Ledger) => Promise<Result>): Promise<Result> {
    const { ledger, result } = await this.database
      .write(async trx => {
        const ledger = new Ledger(trx, this.clock.now(), this.vitals.awakeSince, this.rosters);
        const result = await work(ledger);
        await ledger.save();
        return { ledger, result };
      })
      .catch(error => {
        if (error instanceof CannotStoreException) this.vitals.noteStored(false);
        throw error;
      });
    this.publish(ledger);
    return result;
  }

  private publish({ outcomes, followUps }: Ledger): void {
    if (outcomes.length > 0) this.vitals.noteStored(true);
    for (const { record, pushes } of outcomes) {
      for (const { event, userIds } of pushes) this.realtime.send(userIds, event, record.alert);
      if (record.dueAt !== null) this.deadlines.expect(record.dueAt);
    }
    for (const followUp of followUps) followUp();
  }
}
