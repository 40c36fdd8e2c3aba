import * as z from 'zod';
import { requiredText, text } from './fields.ts';
import { loginName, type Role } from './user.ts';

export const credentialsSchema = z.object({
  login: loginName,
  password: z.string().min(1).max(200),
  installationId: requiredText(100).optional(),
  deviceName: text(100).optional(),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const refreshSchema = z.object({ refreshToken: z.string().min(1).max(2000) });
export type RefreshRequest = z.infer<typeof refreshSchema>;

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Starts the number of every document made on this installation. */
  prefix: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export type AccessClaims = { sub: string; sid: string; role: Role; name: string; exp: number };
