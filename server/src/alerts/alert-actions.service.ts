import type {
  Alert,
  CloseRequest,
  ReleaseRequest,
  TakeRequest,
  User,
} from '@caregiver-alerts/contract';
import { HttpException, Injectable, NotFoundException } from '@nestjs/common';
import { Database } from '../database/database';
import { Engine } from '../engine/engine.service';
import { close, release, take, type Action } from '../rules/actions';
import type { AlertRecord } from '../rules/world';
import { findVisible } from './visible-alerts';

const STATUS_OF_REFUSAL = { 'not-allowed': 403, 'wrong-state': 409 };

@Injectable()
export class AlertActions {
  constructor(
    private readonly engine: Engine,
    private readonly database: Database,
  ) {}

  take(user: User, id: string, request: TakeRequest): Promise<Alert> {
    return this.apply(take, user, id, request);
  }

  release(user: User, id: string, request: ReleaseRequest): Promise<Alert> {
    return this.apply(release(request.ownerId), user, id, request);
  }

  async close(user: User, id: string, request: CloseRequest): Promise<Alert> {
    // An archived reason counts too: a phone may have queued the close before it was archived.
    const reason = await this.database.read
      .selectFrom('reasons')
      .select(['id as reasonId', 'label as reasonLabel'])
      .where('id', '=', request.reasonId)
      .where('communityId', '=', user.communityId)
      .executeTakeFirst();
    if (!reason)
      throw new NotFoundException('That reason was not found. Choose one from the list.');
    return this.apply(
      close({ ...reason, notes: request.notes || null }, request.ownerId),
      user,
      id,
      request,
    );
  }

  /** One transaction for every press of a folded row: a refusal of any undoes them all. */
  private apply(
    action: Action,
    user: User,
    id: string,
    { alsoIds = [] }: TakeRequest,
  ): Promise<Alert> {
    return this.engine.run(async ledger => {
      const world = await ledger.worldOf(user.communityId);
      const actor = world.staff.users.get(user.id) ?? user;
      const decide = (record: AlertRecord): Alert => {
        const result = action(record, actor, world);
        if ('refused' in result) throw new HttpException(result, STATUS_OF_REFUSAL[result.refused]);
        ledger.enter(result, record);
        return result.record.alert;
      };
      const [first, ...others] = await findVisible(ledger.trx, actor, [id, ...alsoIds]);
      const alert = decide(first);
      others.forEach(decide);
      return alert;
    });
  }
}
