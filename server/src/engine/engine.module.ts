import {
  Global,
  Module,
  type BeforeApplicationShutdown,
  type OnApplicationBootstrap,
} from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { AuditLog } from '../audit/audit-log';
import { Sessions } from '../auth/sessions.service';
import { Realtime } from '../realtime/realtime.service';
import { Rosters } from '../roster/rosters.service';
import { CatchUp } from './catch-up.service';
import { CommunityChanges } from './community-changes.service';
import { Deadlines } from './deadlines.service';
import { Engine } from './engine.service';
import { Heartbeat } from './heartbeat.service';
import { Presence } from './presence.service';
import { Pulse } from './pulse.service';
import { Vitals } from './vitals.service';

const shared = [AuditLog, CommunityChanges, Deadlines, Engine, Realtime, Rosters, Sessions, Vitals];

/** What every feature builds on. */
@Global()
@Module({
  imports: [ScheduleModule.forRoot()],
  providers: [...shared, CatchUp, Heartbeat, Presence, Pulse],
  exports: shared,
})
export class EngineModule implements OnApplicationBootstrap, BeforeApplicationShutdown {
  constructor(
    private readonly heartbeat: Heartbeat,
    private readonly deadlines: Deadlines,
    private readonly pulse: Pulse,
    private readonly realtime: Realtime,
  ) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.heartbeat.start();
    await this.deadlines.start();
    this.pulse.start();
  }

  async beforeApplicationShutdown(): Promise<void> {
    this.pulse.stop();
    await this.deadlines.stop();
    await this.heartbeat.stop();
    await this.realtime.close();
  }
}
