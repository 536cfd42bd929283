import type { CodeRequested, SignedIn } from '@caregiver-alerts/contract';
import {
  HttpException,
  Injectable,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import { AuditLog } from '../audit/audit-log';
import { Clock } from '../common/clock';
import { FieldRefusal } from '../common/field-refusal';
import { ServerConfig } from '../config/server-config';
import { Database } from '../database/database';
import type { Queries } from '../database/schema';
import { CommunityChanges } from '../engine/community-changes.service';
import { OFF_DUTY, storeDuty } from '../engine/duty-store';
import { Mailer } from '../mail/mailer.service';
import { Realtime } from '../realtime/realtime.service';
import { Rosters } from '../roster/rosters.service';
import type { Caller } from './access';
import { findAccount, type Account } from './accounts';
import { FailureLimit } from './failure-limit.service';
import { Sessions } from './sessions.service';
import { CODE_MINUTES, SignInCodes } from './sign-in-codes';

/** Within the life of one code. */
const CODES_MAILED_AN_ACCOUNT = 5;

const CODE_REFUSALS = {
  wrong: 'That code is not right. Check it and try again.',
  none: 'That code has been used, has expired or was tried too often. Ask for a new one.',
};

const notRegistered = (): Error => new NotFoundException('Not registered; ask your manager.');

@Injectable()
export class SignIn {
  constructor(
    private readonly config: ServerConfig,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly sessions: Sessions,
    private readonly rosters: Rosters,
    private readonly changes: CommunityChanges,
    private readonly realtime: Realtime,
    private readonly audit: AuditLog,
    private readonly failures: FailureLimit,
    private readonly mailer: Mailer,
  ) {}

  async requestCode(email: string, address: string): Promise<CodeRequested> {
    const account = await this.accountOf(email, address);
    if (this.config.mode === 'demo') return { delivery: 'any' };
    if (!this.mailer.isSetUp) return { delivery: 'manager' };

    const refusal = await this.mailCode(account);
    if (!refusal) return { delivery: 'mail' };
    // Someone who followed the refusal's advice must get on to typing their manager's code.
    if (await this.codesOf(this.database.read, account).hasOneByHand())
      return { delivery: 'manager' };
    throw refusal;
  }

  async verify(email: string, code: string, address: string): Promise<SignedIn> {
    const account = await this.accountOf(email, address);
    await this.failures.check(address, account.id);
    const outcome = await this.database.write(async trx => {
      const verdict =
        this.config.mode === 'demo' ? 'accepted' : await this.codesOf(trx, account).redeem(code);
      if (verdict === 'wrong') await this.record(trx, account, 'sign-in.failed', address);
      if (verdict !== 'accepted') return { refusal: CODE_REFUSALS[verdict] };
      await this.record(trx, account, 'sign-in', address);
      return { token: await this.sessions.open(trx, account.id) };
    });
    if (outcome.token === undefined) {
      await this.failures.note(address, account.id);
      throw new FieldRefusal(400, 'code', outcome.refusal);
    }
    return { token: outcome.token, user: await this.putManagerOnCall(account) };
  }

  async signOut(caller: Caller, address: string): Promise<void> {
    const { user, tokenHash } = caller;
    const change = async (trx: Queries): Promise<void> => {
      const signedInElsewhere = await this.sessions.end(trx, caller);
      if (!signedInElsewhere) await storeDuty(trx, user.id, OFF_DUTY);
      await this.record(trx, user, 'sign-out', address);
    };
    await this.changes.apply(user.communityId, change, [user.id]);
    this.realtime.disconnect(tokenHash);
  }

  private async accountOf(email: string, address: string): Promise<Account> {
    const account = await findAccount(this.database.read, email);
    if (account) return account;
    await this.failures.check(address);
    await this.failures.note(address);
    throw notRegistered();
  }

  /** Returns why it could not. */
  private async mailCode(account: Account): Promise<HttpException | undefined> {
    const issued = await this.database.write(async trx => {
      const codes = this.codesOf(trx, account);
      const mayMail = (await codes.mailedCount()) < CODES_MAILED_AN_ACCOUNT;
      return mayMail ? codes.issue({ mailed: true }) : undefined;
    });
    if (!issued) {
      return new HttpException(
        `Too many codes were asked for. Wait ${CODE_MINUTES} minutes, or ask your manager for one.`,
        429,
      );
    }
    const sent = await this.mailer.send(
      account.email,
      'Your Caregiver Alerts sign-in code',
      `Your sign-in code is ${issued.code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, tell your manager.\n`,
    );
    return sent
      ? undefined
      : new ServiceUnavailableException('The code could not be mailed. Ask your manager for one.');
  }

  private async putManagerOnCall({ id, communityId }: Account): Promise<SignedIn['user']> {
    const lookUp = async (): Promise<SignedIn['user']> => {
      const user = (await this.rosters.current(this.database.read, communityId)).users.get(id);
      if (!user || user.archived) throw notRegistered();
      return user;
    };
    const user = await lookUp();
    if (user.role !== 'manager' || user.onDuty) return user;
    const onCall = { groupIds: [], onCall: true };
    await this.changes.apply(communityId, trx => storeDuty(trx, id, onCall), [id]);
    return lookUp();
  }

  private codesOf(trx: Queries, { id }: Account): SignInCodes {
    return new SignInCodes(trx, id, this.clock.now());
  }

  private record(trx: Queries, account: Account, action: string, address: string): Promise<void> {
    const { id: actorId, communityId } = account;
    return this.audit.record(trx, { communityId, actorId, action, detail: `from ${address}` });
  }
}
