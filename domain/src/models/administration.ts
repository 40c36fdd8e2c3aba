import * as z from 'zod';
import { requiredText } from './fields.ts';
import { credentialsSchema } from './session.ts';
import { password } from './user.ts';

export const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  password,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** One user's installation of the app. */
export type UserPhone = {
  prefix: string;
  deviceName: string;
  signedInAt: string;
  syncedAt: string | null;
  isSignedIn: boolean;
};

export const newKeySchema = z.object({
  name: requiredText(100),
  access: z.enum(['read', 'write']),
});
export type NewKey = z.infer<typeof newKeySchema>;

export type IntegrationKey = NewKey & {
  id: string;
  createdAt: string;
  usedAt: string | null;
  revokedAt: string | null;
};

/** Who changed a user, a setting or a key. */
export type HistoryEntry = {
  id: string;
  at: string;
  /** Null for the command line. */
  actorName: string | null;
  action:
    'userAdded' | 'userChanged' | 'phoneSignedOut' | 'settingChanged' | 'keyAdded' | 'keyRevoked';
  /** The user's or key's name, or the setting's key. */
  subject: string;
  /** The new values. A password shows only as changed. */
  changes: Record<string, string>;
};
