import { Module } from '@nestjs/common';
import { Duty } from './duty.service';
import { MeController } from './me.controller';
import { Overviews } from './overview.service';

@Module({ controllers: [MeController], providers: [Duty, Overviews] })
export class DutyModule {}
