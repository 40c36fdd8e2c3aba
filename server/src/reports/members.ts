import { Refusal, withDescendants, type User } from '@shelfround/domain';
import { coversTerritory } from '../auth/caller.ts';
import { requireTeamMember } from '../users/team.ts';
import { UserEntity } from '../users/user.entity.ts';
import { IN_TEAM } from './fragments.ts';
import { loadBranches, type Report } from './report.ts';

/** A user, with every territory that both they and the caller cover. */
export type Member = Pick<User, 'id' | 'territoryIds'>;

async function asMembers({ database, caller }: Report, users: Member[]): Promise<Member[]> {
  const all = await loadBranches(database);
  return users.map(({ id, territoryIds }) => ({
    id,
    territoryIds: withDescendants(all, territoryIds).filter((one) => coversTerritory(caller, one)),
  }));
}

/** The user asked for, or else the caller. */
export async function memberAsked(report: Report): Promise<Member> {
  const { database, caller, filter } = report;
  const id = filter.userId ?? caller.id;
  const user = await database.manager.findOneBy(UserEntity, { id });
  if (!user) throw new Refusal('not_found', 'There is no such user.', 404);
  if (id !== caller.id) requireTeamMember(caller, user);
  const [member] = await asMembers(report, [user]);
  return member as Member;
}

export async function listMembers(report: Report): Promise<Member[]> {
  return asMembers(
    report,
    await report.rows(`SELECT id, "territoryIds" FROM "user" u WHERE ${IN_TEAM}`),
  );
}
