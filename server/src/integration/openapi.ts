import { applyDecorators } from '@nestjs/common';
import { ApiBody, ApiOkResponse, ApiOperation, ApiParam, type SchemaObject } from '@nestjs/swagger';
import * as z from 'zod';
import { KINDS } from '../imports/kinds/index.ts';
import type { FieldRule } from '../imports/kinds/kind.ts';
import { codesOf } from './codes.ts';
import { FEED_NAMES, FEEDS, type Feed } from './feeds.ts';
import { publicName, upsertSchema } from './items.ts';

function describe(schema: z.ZodType, io: 'input' | 'output' = 'output'): { schema: SchemaObject } {
  return { schema: z.toJSONSchema(schema, { target: 'openapi-3.0', io }) as SchemaObject };
}

function valueSchema({ type }: FieldRule): z.ZodType {
  if (type === 'date') return z.iso.date();
  return type === 'number' || type === 'coordinate' ? z.number() : z.string();
}

export function feedItemSchema(feed: Feed): z.ZodType {
  const record: z.ZodObject = FEEDS[feed].schema;
  const codes = codesOf(record).map(
    ({ name, schema }) => [name, schema ?? z.string().nullable()] as const,
  );
  return record.extend(Object.fromEntries(codes)).loose().meta({ title: feed });
}

export function ApiReply(summary: string, reply: z.ZodType): MethodDecorator {
  return applyDecorators(ApiOperation({ summary }), ApiOkResponse(describe(reply)));
}

export function ApiFeed(): MethodDecorator {
  const gone = z
    .object({ id: z.guid(), deleted: z.literal(true) })
    .meta({ title: 'removed record' });
  const items = z.array(z.union([...FEED_NAMES.map(feedItemSchema), gone]));
  return applyDecorators(
    ApiParam({ name: 'kind', enum: FEED_NAMES }),
    ApiReply(
      'Read what changed since a cursor',
      z.object({ items, cursor: z.string(), more: z.boolean() }),
    ),
  );
}

export function ApiUpsert(): MethodDecorator {
  const items = Object.entries(KINDS).map(([title, { fields }]) => {
    const shape = Object.entries(fields).map(
      ([field, rule]) => [publicName(field), valueSchema(rule).nullish()] as const,
    );
    return z.object(Object.fromEntries(shape)).meta({ title });
  });
  const errors = z.array(
    z.object({ row: z.int(), column: z.string().nullable(), message: z.string() }),
  );
  return applyDecorators(
    ApiBody(describe(upsertSchema.extend({ items: z.array(z.union(items)) }), 'input')),
    ApiReply(
      'Create and update records by their codes',
      z.object({ created: z.int(), updated: z.int(), unchanged: z.int(), errors }),
    ),
  );
}
