import * as z from 'zod';
import { id, recordFields, requiredText } from './fields.ts';

export const ROLES = ['rep', 'driver', 'warehouse', 'supervisor', 'admin'] as const;
export type Role = (typeof ROLES)[number];

/** What colleagues see of a user. The login and password never sync. */
export const userSchema = z.object({
  ...recordFields,
  name: requiredText(200),
  role: z.enum(ROLES),
  territoryIds: z.array(id).max(1000),
  active: z.boolean(),
});
export type User = z.infer<typeof userSchema>;

export const loginName = requiredText(100).toLowerCase();
export const password = z.string().min(8).max(200);

const accountSchema = userSchema
  .omit({ id: true, updatedAt: true })
  .extend({ login: loginName, password });

export const newUserSchema = accountSchema
  .omit({ active: true })
  .extend({ territoryIds: userSchema.shape.territoryIds.default([]) });
export type NewUser = z.infer<typeof newUserSchema>;

export const userChangeSchema = accountSchema.partial();
export type UserChange = z.infer<typeof userChangeSchema>;

export type UserAccount = User & { login: string };
