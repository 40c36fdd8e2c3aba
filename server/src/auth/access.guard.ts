import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { forbidden } from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import { IntegrationKeysService } from '../integration-keys/integration-keys.service.ts';
import { Access, type KeyedRequest, type SignedRequest } from './access.decorators.ts';
import { SessionsService } from './sessions.service.ts';

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** Guards every route. One that names nobody is closed to all. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly keys: IntegrationKeysService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.getAllAndOverride(Access, [
      context.getHandler(),
      context.getClass(),
    ]);
    if (access === 'public') return true;

    const request = context.switchToHttp().getRequest<SignedRequest & KeyedRequest>();
    if (access === 'read' || access === 'write') {
      const key = await this.keys.identify(bearerToken(request));
      if (access === 'write' && key.access !== 'write') throw forbidden('This key can only read.');
      request.keyMakerId = key.userId;
      return true;
    }

    request.caller = await this.sessions.identify(bearerToken(request));
    if (!access?.includes(request.caller.role)) throw forbidden();
    return true;
  }
}
