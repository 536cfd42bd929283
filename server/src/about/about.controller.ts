import type { About } from '@caregiver-alerts/contract';
import { Controller, Get } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { OpenTo } from '../auth/access';
import { Database } from '../database/database';

@Controller('about')
@OpenTo('anyone')
export class AboutController {
  constructor(private readonly database: Database) {}

  @Get()
  @ApiOperation({ summary: 'What this server is, and whether it has been set up' })
  async about(): Promise<About> {
    const community = await this.database.read
      .selectFrom('communities')
      .select('id')
      .limit(1)
      .executeTakeFirst();
    return { product: 'caregiver-alerts', setUp: community !== undefined, demo: null };
  }
}
