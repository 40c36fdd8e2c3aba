import type * as z from 'zod';
import { id, instant, placeFields, recordFields } from './fields.ts';

/** The fields of everything that is recorded during a visit. The server fills in the last three. */
export const visitWorkFields = {
  ...recordFields,
  ...placeFields,
  visitId: id,
  customerId: id,
  userId: id,
  createdAt: instant,
};

export type VisitWork = z.infer<z.ZodObject<typeof visitWorkFields>>;
