import { Controller, Get, ServiceUnavailableException } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { OpenTo } from '../auth/access';
import { Vitals } from '../engine/vitals.service';

@Controller('health')
@OpenTo('anyone')
export class HealthController {
  constructor(private readonly vitals: Vitals) {}

  @Get()
  @ApiOperation({ summary: '200 while the database stores and the clocks run, otherwise 503' })
  check(): { status: 'ok' } {
    if (this.vitals.isHealthy) return { status: 'ok' };
    throw new ServiceUnavailableException(
      'The database is not storing, or the clocks have stalled.',
    );
  }
}
