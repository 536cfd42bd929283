import { Injectable, UnauthorizedException } from '@nestjs/common';
import { bearerOf, hashSecret } from '../common/secrets';
import { Database } from '../database/database';

export interface Sender {
  keyId: string;
  communityId: string;
}

export const keyRefused = (): UnauthorizedException =>
  new UnauthorizedException(
    'The feed key is missing, wrong or revoked. A manager can make a new one.',
  );

/** Says whose a key is. Whether it is revoked is checked in the transaction that uses it. */
@Injectable()
export class FeedSenders {
  private readonly byHash = new Map<string, Sender>();

  constructor(private readonly database: Database) {}

  async identify(authorization: string | undefined): Promise<Sender> {
    const keyHash = hashSecret(bearerOf(authorization) ?? '');
    const sender =
      this.byHash.get(keyHash) ??
      (await this.database.read
        .selectFrom('feedKeys')
        .select(['id as keyId', 'communityId'])
        .where('keyHash', '=', keyHash)
        .executeTakeFirst());
    if (!sender) throw keyRefused();
    this.byHash.set(keyHash, sender);
    return sender;
  }
}
