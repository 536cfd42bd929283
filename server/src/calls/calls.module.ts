import { Module } from '@nestjs/common';
import { CallWatch } from './call-watch.service';
import { Calls } from './calls.service';

@Module({ providers: [Calls, CallWatch] })
export class CallsModule {}
