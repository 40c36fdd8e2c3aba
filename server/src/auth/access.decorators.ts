import { applyDecorators, createParamDecorator, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { IntegrationKey, Role } from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import type { Caller } from './caller.ts';

export type SignedRequest = FastifyRequest & { caller: Caller };
export type KeyedRequest = FastifyRequest & { keyMakerId: string };

export const Access = Reflector.createDecorator<
  'public' | readonly Role[] | IntegrationKey['access']
>();

/** Opens a route to callers who are not signed in. */
export function Public(): MethodDecorator & ClassDecorator {
  return Access('public');
}

/** Opens a route to signed-in users with one of these roles. */
export function Allow(...roles: readonly Role[]): MethodDecorator & ClassDecorator {
  return applyDecorators(Access(roles), ApiBearerAuth());
}

/** Opens a route to integration keys, and to no user. A key that may write may also read. */
export function AllowKey(access: IntegrationKey['access']): MethodDecorator & ClassDecorator {
  return applyDecorators(Access(access), ApiBearerAuth());
}

/** The admin who made the request's integration key. */
export const KeyMakerId = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<KeyedRequest>().keyMakerId,
);

export const CurrentCaller = createParamDecorator(
  (_: unknown, context: ExecutionContext) =>
    context.switchToHttp().getRequest<SignedRequest>().caller,
);
