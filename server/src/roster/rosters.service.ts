import { Injectable } from '@nestjs/common';
import { prepared } from '../database/prepared';
import type { Queries } from '../database/schema';
import type { Connected } from '../rules/world';
import { RevisionCache } from './revision-cache';
import { loadRoster, type Roster } from './roster';

export interface Revisions {
  communityId: string;
  revision: string;
  presenceRevision: string;
}

const selectRevisions = prepared((db, communityId: string) =>
  db
    .selectFrom('communities')
    .select(['id as communityId', 'revision', 'presenceRevision'])
    .where('id', '=', communityId),
);

const loadConnected = async (db: Queries, communityId: string): Promise<Connected> => {
  const rows = await db
    .selectFrom('presence')
    .select(['userId', 'canSound'])
    .where('communityId', '=', communityId)
    .orderBy('canSound')
    .execute();
  // In this order, a phone that can sound counts over the same person's phone that cannot.
  return new Map(rows.map(row => [row.userId, { canSound: row.canSound === 1 }]));
};

@Injectable()
export class Rosters {
  private readonly rosters = new RevisionCache<Roster>();
  private readonly presence = new RevisionCache<Connected>();

  async revisionsOf(db: Queries, communityId: string): Promise<Revisions> {
    const [revisions] = (await selectRevisions(db, communityId)).rows;
    if (!revisions) throw new Error(`There is no community ${communityId}.`);
    return revisions;
  }

  async current(db: Queries, communityId: string): Promise<Roster> {
    return this.at(db, await this.revisionsOf(db, communityId));
  }

  at(db: Queries, { communityId, revision }: Revisions): Promise<Roster> {
    return this.rosters.get(communityId, revision, () => loadRoster(db, communityId));
  }

  /** Who has a phone connected, to any server. */
  connectedAt(db: Queries, { communityId, presenceRevision }: Revisions): Promise<Connected> {
    return this.presence.get(communityId, presenceRevision, () => loadConnected(db, communityId));
  }
}
