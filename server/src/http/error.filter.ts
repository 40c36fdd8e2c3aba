import {
  Catch,
  HttpException,
  HttpStatus,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { ErrorBody } from '@shelfround/domain';
import type { FastifyError, FastifyReply } from 'fastify';
import { asRefusal } from '../database/errors.ts';

function withCode(statusCode: number, message: string): ErrorBody {
  const code = statusCode === 400 ? 'invalid' : (HttpStatus[statusCode] ?? 'error').toLowerCase();
  return { statusCode, code, message };
}

function describe(error: unknown): ErrorBody {
  const refusal = asRefusal(error);
  if (refusal) return { statusCode: refusal.status, code: refusal.code, message: refusal.message };
  if (error instanceof HttpException) {
    const { message = error.message } = error.getResponse() as { message?: string | string[] };
    return withCode(error.getStatus(), [message].flat().slice(0, 3).join('; '));
  }
  // Fastify and its plugins mark the caller's faults with a status.
  const { statusCode = 500, message } = error as FastifyError;
  return statusCode < 500 ? withCode(statusCode, message) : withCode(500, 'The server failed.');
}

/** Gives every error the one shape that clients know. */
export function sendError(error: unknown, reply: FastifyReply): void {
  const body = describe(error);
  if (body.statusCode >= 500) reply.log.error(error);
  void reply.status(body.statusCode).send(body);
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendError(error, host.switchToHttp().getResponse<FastifyReply>());
  }
}
