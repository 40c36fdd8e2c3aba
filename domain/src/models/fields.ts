import * as z from 'zod';
import { decimalPlaces } from '../rules/money.ts';

export const id = z.guid().toLowerCase();

const AS_STORED = /^.{19}\.\d{3}Z$/;

/** Always stored in UTC with milliseconds, so that instants compare as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => (AS_STORED.test(value) ? value : new Date(value).toISOString()));

export const day = z.iso.date().refine((value) => !value.startsWith('0000'), 'There is no year 0');
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** The ceiling keeps every amount within the 15 digits that a JSON number carries exactly. */
export const money = z
  .number()
  .min(0)
  .max(99_999_999_999)
  .refine((value) => decimalPlaces(value) <= 4, 'Use at most four decimals');

export const MAX_QUANTITY = 9999;
export const quantity = z.int().min(1).max(MAX_QUANTITY);

/** A NUL, or half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function text(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), 'Remove the unreadable character');
}

export function requiredText(max: number): z.ZodString {
  return text(max).min(1);
}

/** A field that may be absent on the way in and is null once stored. */
export function maybe<T extends z.ZodType>(schema: T): z.ZodDefault<z.ZodNullable<T>> {
  return schema.nullable().default(null);
}

export const recordFields = { id, updatedAt: instant };
export const placeFields = { lat: maybe(latitude), lng: maybe(longitude) };
