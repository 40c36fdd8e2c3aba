import { id, instant, recordFields } from './fields.ts';

/** The fields of everything that is recorded during a visit. The server fills in the last three. */
export const visitWorkFields = {
  ...recordFields,
  visitId: id,
  customerId: id,
  userId: id,
  createdAt: instant,
};

export type VisitWork = Record<keyof typeof visitWorkFields, string>;
