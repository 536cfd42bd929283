import { HttpException, Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ServerConfig } from '../config/server-config';
import { CODE_MINUTES } from './sign-in-codes';

const FAILURES_AN_ADDRESS = 20;
const FAILURES_STILL_ALLOWED_AN_ACCOUNT = 3;

/**
 * Slows guessing from one network address. A whole shift may share that address, so past its limit
 * only unknown e-mails, and accounts that keep failing there, are refused.
 */
@Injectable()
export class FailureLimit {
  private readonly failures = new RateLimiterMemory({ points: 1, duration: CODE_MINUTES * 60 });

  constructor(private readonly config: ServerConfig) {}

  async check(address: string, userId?: string): Promise<void> {
    if (this.config.mode === 'demo' || (await this.count(address)) < FAILURES_AN_ADDRESS) return;
    if (userId && (await this.count(`${address} ${userId}`)) < FAILURES_STILL_ALLOWED_AN_ACCOUNT)
      return;
    throw new HttpException(`Too many failed tries. Wait ${CODE_MINUTES} minutes.`, 429);
  }

  async note(address: string, userId?: string): Promise<void> {
    await this.failures.penalty(address);
    if (userId) await this.failures.penalty(`${address} ${userId}`);
  }

  private async count(key: string): Promise<number> {
    return (await this.failures.get(key))?.consumedPoints ?? 0;
  }
}
