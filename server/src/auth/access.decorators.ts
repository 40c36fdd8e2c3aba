import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Role } from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import type { Caller } from './caller.ts';

export type SignedRequest = FastifyRequest & { caller: Caller };

export const Access = Reflector.createDecorator<'public' | readonly Role[]>();

/** Opens a route to callers who are not signed in. */
export function Public(): MethodDecorator & ClassDecorator {
  return Access('public');
}

/** Opens a route to signed-in users with one of these roles. */
export function Allow(...roles: readonly Role[]): MethodDecorator & ClassDecorator {
  return applyDecorators(Access(roles), ApiBearerAuth());
}

export const CurrentCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<SignedRequest>().caller,
);
