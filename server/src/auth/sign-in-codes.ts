import { LIMITS, type IssuedCode } from '@caregiver-alerts/contract';
import { randomInt } from 'node:crypto';
import { AuditLog } from '../audit/audit-log';
import { MINUTE, toIso, type Clock } from '../common/clock';
import { hashSecret } from '../common/secrets';
import { toFlag, type Queries } from '../database/schema';
import type { Account } from './accounts';

export const CODE_MINUTES = 10;
const TRIES_A_CODE = 5;

const hashOf = (userId: string, typed: string): string =>
  hashSecret(`${userId}:${typed.normalize('NFKC').replace(/\D/g, '')}`);

/**
 * One person's codes. A new one leaves the earlier ones working, so asking again never spoils a
 * code that is on its way. Each wrong try counts against them all.
 */
export class SignInCodes {
  constructor(
    private readonly trx: Queries,
    private readonly userId: string,
    private readonly now: number,
  ) {}

  async issue({ mailed }: { mailed: boolean }): Promise<IssuedCode> {
    const { trx, userId, now } = this;
    const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, '0');
    const expiresAt = now + CODE_MINUTES * MINUTE;
    await trx
      .deleteFrom('signInCodes')
      .where('userId', '=', userId)
      .where('expiresAt', '<=', now)
      .execute();
    await trx
      .insertInto('signInCodes')
      .values({
        userId,
        codeHash: hashOf(userId, code),
        mailed: toFlag(mailed),
        expiresAt,
        triesLeft: TRIES_A_CODE,
      })
      .execute();
    return { code, expiresAt: toIso(expiresAt) };
  }

  async mailedCount(): Promise<number> {
    return (await this.unexpired()).filter(code => code.mailed).length;
  }

  async hasOneByHand(): Promise<boolean> {
    return (await this.unexpired()).some(code => !code.mailed && code.triesLeft > 0);
  }

  async redeem(typed: string): Promise<'accepted' | 'wrong' | 'none'> {
    const { trx, userId } = this;
    const usable = (await this.unexpired()).filter(code => code.triesLeft > 0);
    if (usable.length === 0) return 'none';
    if (usable.some(code => code.codeHash === hashOf(userId, typed))) {
      await trx.deleteFrom('signInCodes').where('userId', '=', userId).execute();
      return 'accepted';
    }
    await trx
      .updateTable('signInCodes')
      .set(row => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('userId', '=', userId)
      .execute();
    return 'wrong';
  }

  private unexpired(): Promise<{ codeHash: string; mailed: number; triesLeft: number }[]> {
    return this.trx
      .selectFrom('signInCodes')
      .select(['codeHash', 'mailed', 'triesLeft'])
      .where('userId', '=', this.userId)
      .where('expiresAt', '>', this.now)
      .execute();
  }
}

/** `actorId` is the manager who hands it over, or null for the installer. */
export const issueCodeByHand = async (
  trx: Queries,
  clock: Clock,
  { id, communityId }: Account,
  actorId: string | null,
): Promise<IssuedCode> => {
  await new AuditLog(clock).record(trx, {
    communityId,
    actorId,
    action: 'users.code',
    subjectId: id,
  });
  return new SignInCodes(trx, id, clock.now()).issue({ mailed: false });
};
