import { Refusal } from '@shelfround/domain';
import type { DatabaseError } from 'pg';
import { EntityNotFoundError, QueryFailedError } from 'typeorm';

export function databaseError(error: unknown): DatabaseError | undefined {
  return error instanceof QueryFailedError ? (error.driverError as DatabaseError) : undefined;
}

/** The refusal that an error amounts to, if the data caused it and trying again cannot help. */
export function asRefusal(error: unknown): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof EntityNotFoundError)
    return new Refusal('not_found', 'There is no such record.', 404);

  const { code = '', detail = '', table = 'record' } = databaseError(error) ?? {};
  const subject = table.replaceAll('_', ' ');
  if (code === '23505') {
    const [, field, value] = /^Key \("?(.+?)"?\)=\((.*)\)/s.exec(detail) ?? [];
    const clash = field ? `the ${field} "${value}"` : 'this code';
    return new Refusal('duplicate', `Another ${subject} already has ${clash}.`, 409);
  }
  if (code === '23503')
    return new Refusal('in_use', `This is still linked to ${subject} records.`, 409);
  if (/^(22|23|54)/.test(code))
    return new Refusal('invalid', 'A value cannot be stored as given.', 400);
  return undefined;
}
