import type { Company, User } from '@shelfround/domain';
import type { Session } from '@/services/core/session';
import { requiredContext } from './required';

export const [SessionContext, useSession] = requiredContext<Session & { signOut(): Promise<void> }>(
  'session',
);

/** The user and the company as the last sync left them. */
export type Profile = {
  user: Pick<User, 'id' | 'name' | 'role' | 'territoryIds'>;
  company: Company;
  formatMoney(amount: number): string;
};

export const [ProfileContext, useProfile] = requiredContext<Profile>('profile');
