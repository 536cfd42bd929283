import { Module, PayloadTooLargeException, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance } from 'fastify';
import { TOO_LARGE } from '../common/refusal.filter';
import { AlertReferences } from './alert-references.service';
import { FeedSenders } from './feed-senders.service';
import { FeedController } from './feed.controller';
import { Feed } from './feed.service';
import { Troubles } from './troubles.service';
import { Watchdog } from './watchdog.service';

@Module({
  controllers: [FeedController],
  providers: [AlertReferences, Feed, FeedSenders, Troubles, Watchdog],
  exports: [AlertReferences, Feed],
})
export class FeedModule implements OnModuleInit {
  constructor(
    private readonly host: HttpAdapterHost,
    private readonly senders: FeedSenders,
    private readonly feed: Feed,
  ) {}

  /** An oversized call never reaches the controller, and must not be lost in silence either. */
  onModuleInit(): void {
    this.host.httpAdapter
      .getInstance<FastifyInstance>()
      .addHook('onError', async (request, _, error) => {
        if (error.statusCode !== 413 || request.routeOptions.url !== '/feed/alerts') return;
        await this.senders
          .identify(request.headers.authorization)
          .then(sender => this.feed.receive(sender, new PayloadTooLargeException(TOO_LARGE)))
          .catch(() => undefined);
      });
  }
}
