import type { Queries } from '../database/schema';
import type { Revisions, Rosters } from '../roster/rosters.service';
import { review, type News } from '../rules/review';
import type { AlertRecord, Outcome, World } from '../rules/world';
import { findOpen, saveEntries, saveRecords } from './alert-store';

/** The rules replace what they change, so one level of comparison is enough. */
const isSame = <Value extends object>(a: Value, b: Value): boolean => {
  for (const key in a) if (a[key] !== b[key]) return false;
  return true;
};

const changesAnything = ({ record, pushes }: Outcome, before: AlertRecord): boolean =>
  pushes.length > 0 ||
  record.dueAt !== before.dueAt ||
  !isSame(record.alert, before.alert) ||
  !isSame(record.tracking, before.tracking);

/** One transaction's view of the world, and what the rules decided in it. */
export class Ledger {
  readonly outcomes: Outcome[] = [];
  readonly followUps: (() => void)[] = [];
  private readonly views = new Map<string, { revisions: Revisions; world: World }>();

  constructor(
    readonly trx: Queries,
    readonly now: number,
    private readonly awakeSince: number,
    private readonly rosters: Rosters,
  ) {}

  async viewOf(communityId: string): Promise<{ revisions: Revisions; world: World }> {
    let view = this.views.get(communityId);
    if (!view) {
      const { trx, now, awakeSince, rosters } = this;
      const revisions = await rosters.revisionsOf(trx, communityId);
      const staff = await rosters.at(trx, revisions);
      const connected = await rosters.connectedAt(trx, revisions);
      view = {
        revisions,
        world: { now, awakeSince, staff, community: staff.community, connected },
      };
      this.views.set(communityId, view);
    }
    return view;
  }

  async worldOf(communityId: string): Promise<World> {
    return (await this.viewOf(communityId)).world;
  }

  /** Tells every server's cache that a community's records, or who is connected, have changed. */
  async revise(communityId: string, part: 'revision' | 'presenceRevision'): Promise<World> {
    await this.trx
      .updateTable('communities')
      .set(part, crypto.randomUUID())
      .where('id', '=', communityId)
      .execute();
    this.views.delete(communityId);
    return this.worldOf(communityId);
  }

  /** Takes one outcome an alert: nothing is written before `save`. */
  enter(outcome: Outcome, before?: AlertRecord): void {
    if (!before || changesAnything(outcome, before)) this.outcomes.push(outcome);
  }

  async review(record: AlertRecord, news?: News): Promise<void> {
    this.enter(review(record, await this.worldOf(record.alert.communityId), news), record);
  }

  /** With `naming`, only those that name one of these people. */
  async reviewOpenAlerts(
    communityId: string,
    { news, naming }: { news?: News; naming?: string[] },
  ): Promise<void> {
    const open = await findOpen(this.trx, communityId, naming);
    for (const record of open) await this.review(record, news);
  }

  afterCommit(followUp: () => void): void {
    this.followUps.push(followUp);
  }

  async save(): Promise<void> {
    await saveRecords(
      this.trx,
      this.outcomes.map(outcome => outcome.record),
    );
    await saveEntries(
      this.trx,
      this.outcomes.flatMap(({ record, entries }) =>
        entries.map(entry => ({ alertId: record.alert.id, ...entry })),
      ),
    );
  }
}
