import {
  ForbiddenException,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { bearerOf } from '../common/secrets';
import { ACCESS, type Access, type Caller } from './access';
import { Sessions } from './sessions.service';

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS, [
      context.getHandler(),
      context.getClass(),
    ]);
    // The feed checks its own keys, since a revoked one must still raise trouble.
    if (access === 'anyone' || access === 'feed') return true;

    const request = context.switchToHttp().getRequest<FastifyRequest & { caller: Caller }>();
    request.caller = await this.sessions.identify(bearerOf(request.headers.authorization));
    if (access !== 'staff' && request.caller.user.role !== 'manager') {
      throw new ForbiddenException('Only a manager can do this.');
    }
    return true;
  }
}
