import type { Alert, AlertWithHistory } from '@caregiver-alerts/contract';
import { Body, Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ApiOperation } from '@nestjs/swagger';
import { OpenTo, SignedInCaller, type Caller } from '../auth/access';
import { AlertActions } from './alert-actions.service';
import { AlertViews } from './alert-views.service';
import { CloseDto, ReleaseDto, TakeDto } from './dto/alert-actions.dto';
import { AlertListDto } from './dto/alert-list.dto';

@Controller('alerts')
@OpenTo('staff')
export class AlertsController {
  constructor(
    private readonly views: AlertViews,
    private readonly actions: AlertActions,
  ) {}

  @Get()
  @ApiOperation({ summary: 'Open alerts, and those closed in the last 12 hours, oldest first' })
  list(@SignedInCaller() { user }: Caller, @Query() query: AlertListDto): Promise<Alert[]> {
    return this.views.list(user, query.scope ?? 'mine');
  }

  @Get(':id')
  @ApiOperation({ summary: 'An alert with its timeline and who was told' })
  show(@SignedInCaller() caller: Caller, @Param('id') id: string): Promise<AlertWithHistory> {
    return this.views.show(caller, id);
  }

  @Post(':id/take')
  @HttpCode(200)
  @ApiOperation({ summary: 'Become its owner, or get 409 with the name of whoever was first' })
  take(
    @SignedInCaller() { user }: Caller,
    @Param('id') id: string,
    @Body() body: TakeDto,
  ): Promise<Alert> {
    return this.actions.take(user, id, body);
  }

  @Post(':id/release')
  @HttpCode(200)
  @ApiOperation({ summary: 'Return it to untaken, so that it sounds again' })
  release(
    @SignedInCaller() { user }: Caller,
    @Param('id') id: string,
    @Body() body: ReleaseDto,
  ): Promise<Alert> {
    return this.actions.release(user, id, body);
  }

  @Post(':id/close')
  @HttpCode(200)
  @ApiOperation({ summary: 'Close a taken alert for good, with a reason' })
  close(
    @SignedInCaller() { user }: Caller,
    @Param('id') id: string,
    @Body() body: CloseDto,
  ): Promise<Alert> {
    return this.actions.close(user, id, body);
  }
}
