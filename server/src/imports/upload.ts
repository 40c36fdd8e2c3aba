import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiConsumes } from '@nestjs/swagger';
import {
  DATE_ORDERS,
  DECIMAL_MARKS,
  IMPORT_LIMITS,
  importOptionsSchema,
  MAX_IMPORT_BYTES,
  parseOrRefuse,
  Refusal,
  type ImportOptions,
} from '@shelfround/domain';
import type { FastifyRequest } from 'fastify';
import { readForm } from '../http/multipart.ts';
import { overLimit } from './faults.ts';

export type Upload = { bytes: Buffer; options: ImportOptions };

export function ApiUpload(): MethodDecorator {
  return applyDecorators(
    ApiConsumes('multipart/form-data'),
    ApiBody({
      schema: {
        type: 'object',
        required: ['file'],
        properties: {
          mapping: { type: 'string', description: 'JSON: our field to its column heading' },
          defaults: { type: 'string', description: 'JSON: our field to its value in new records' },
          dryRun: { type: 'boolean' },
          encoding: { type: 'string', default: 'utf-8' },
          sheet: { type: 'string' },
          decimalMark: { type: 'string', enum: [...DECIMAL_MARKS] },
          dateOrder: { type: 'string', enum: [...DATE_ORDERS] },
          file: { type: 'string', format: 'binary' },
        },
      },
    }),
  );
}

function readOption(name: string, value: unknown): unknown {
  if (typeof value !== 'string' || !['mapping', 'defaults'].includes(name)) return value;
  try {
    return JSON.parse(value);
  } catch {
    throw new Refusal('invalid', `${name} is not valid JSON.`, 400);
  }
}

export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const { fields, bytes } = await readForm(request, MAX_IMPORT_BYTES, () =>
    overLimit(IMPORT_LIMITS.megabytes, 'MB'),
  );
  const given = Object.entries(fields).map(([name, value]) => [name, readOption(name, value)]);
  return { bytes, options: parseOrRefuse(importOptionsSchema, Object.fromEntries(given)) };
}
