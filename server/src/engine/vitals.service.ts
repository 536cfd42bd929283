import { Injectable } from '@nestjs/common';
import { Clock, SECOND } from '../common/clock';
import { Realtime } from '../realtime/realtime.service';

/** A server that has not stored its heartbeat for this long has had an outage. */
export const STALL_MS = 5 * SECOND;

// Stalls are measured on the monotonic clock, which nobody can set.
const isRecent = (at: number): boolean => performance.now() - at < STALL_MS;

/** Whether this server can deliver an alert: it stores, its clocks run, and it hears the others. */
@Injectable()
export class Vitals {
  /** Only rises. */
  storeFailures = 0;
  private heartbeatAt = -Infinity;
  private deadlinesCheckedAt = -Infinity;
  private storeFailedAt = -Infinity;
  private clusterAwakeSince = 0;

  constructor(
    private readonly clock: Clock,
    private readonly realtime: Realtime,
  ) {}

  get isHealthy(): boolean {
    return (
      !this.isStalled &&
      isRecent(this.deadlinesCheckedAt) &&
      !isRecent(this.storeFailedAt) &&
      this.realtime.hearsOtherServers
    );
  }

  get isStalled(): boolean {
    return !isRecent(this.heartbeatAt);
  }

  /** Since when some server has been up without a break. */
  get awakeSince(): number {
    return this.isStalled ? this.clock.now() : this.clusterAwakeSince;
  }

  noteHeartbeat(clusterAwakeSince: number): void {
    this.heartbeatAt = performance.now();
    this.clusterAwakeSince = clusterAwakeSince;
  }

  noteDeadlinesChecked(): void {
    this.deadlinesCheckedAt = performance.now();
  }

  /** A full disk can take a heartbeat and still refuse an alert. */
  noteStored(succeeded: boolean): void {
    if (!succeeded) this.storeFailures++;
    this.storeFailedAt = succeeded ? -Infinity : performance.now();
  }
}
