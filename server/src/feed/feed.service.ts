import { HttpException, Injectable } from '@nestjs/common';
import { gathering } from '../database/batches';
import { Engine } from '../engine/engine.service';
import type { Ledger } from '../engine/ledger';
import { RevisionCache } from '../roster/revision-cache';
import { AlertReferences } from './alert-references.service';
import { Catalog } from './catalog';
import type { Sender } from './feed-senders.service';
import { Intake, type FeedAnswer } from './intake';
import type { FeedPost } from './read-post';
import { findSeenEvents } from './seen-events';
import { Troubles } from './troubles.service';
import { Watchdog } from './watchdog.service';

interface Arrival {
  sender: Sender;
  /** What was posted, or why it could not be read. */
  post: FeedPost | HttpException;
}

type Answer = FeedAnswer | HttpException;

@Injectable()
export class Feed {
  private readonly catalogs = new RevisionCache<Catalog>();

  private readonly enqueue = gathering<Arrival, Answer>(take =>
    this.engine.run(ledger => this.receiveAll(ledger, take())),
  );

  constructor(
    private readonly engine: Engine,
    private readonly troubles: Troubles,
    private readonly watchdog: Watchdog,
    private readonly references: AlertReferences,
  ) {}

  /** Resolves once the alert is on disk and pushed. */
  async receive(sender: Sender, post: Arrival['post']): Promise<FeedAnswer> {
    const answer = await this.enqueue({ sender, post });
    if (answer instanceof HttpException) throw answer;
    return answer;
  }

  private async receiveAll(ledger: Ledger, arrivals: Arrival[]): Promise<Answer[]> {
    const intakes = new Map<string, Intake>();
    const working = new Map<string, Sender>();
    const answers: Answer[] = [];
    for (const { sender, post } of arrivals) {
      const { communityId, keyId } = sender;
      const intake =
        intakes.get(communityId) ?? (await this.openIntake(ledger, communityId, arrivals));
      intakes.set(communityId, intake);
      const answer = await intake.receive(keyId, post);
      if (!(answer instanceof HttpException)) working.set(keyId, sender);
      answers.push(answer);
    }
    for (const sender of working.values()) await this.watchdog.noteCall(ledger, sender);
    for (const intake of intakes.values()) await this.references.mark(ledger, intake.namedIds);
    return answers;
  }

  private async openIntake(
    ledger: Ledger,
    communityId: string,
    arrivals: Arrival[],
  ): Promise<Intake> {
    const { revisions, world } = await ledger.viewOf(communityId);
    const catalog = await this.catalogs.get(communityId, revisions.revision, () =>
      Catalog.load(ledger.trx, communityId),
    );
    const eventIds = arrivals.flatMap(({ sender, post }) =>
      sender.communityId === communityId && 'eventId' in post ? [post.eventId] : [],
    );
    const seen =
      eventIds.length > 0 ? await findSeenEvents(ledger.trx, communityId, eventIds) : new Map();
    return new Intake(ledger, world, catalog, seen, this.troubles);
  }
}
