import { createHash, createHmac, randomBytes, randomInt, randomUUID } from 'node:crypto';
import { Inject, Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Cron, CronExpression } from '@nestjs/schedule';
import { Refusal, type AccessClaims, type Credentials, type Tokens } from '@shelfround/domain';
import dayjs from 'dayjs';
import { DataSource, LessThan, type FindOptionsWhere } from 'typeorm';
import { CONFIG, type Config } from '../config.ts';
import { loadCaller, type Caller } from './caller.ts';
import { InstallationEntity } from './installation.entity.ts';
import { SessionEntity } from './session.entity.ts';

const IDLE_DAYS = 90;
/** No 0, 1, I or O, which are misread on a receipt, and no vowels, which spell words. */
const PREFIX_LETTERS = '23456789BCDFGHJKLMNPQRSTVWXZ';

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function holding(refreshToken: string): FindOptionsWhere<SessionEntity>[] {
  const hash = hashToken(refreshToken);
  return [{ tokenHash: hash }, { previousTokenHash: hash }];
}

function renewedWith(refreshToken: string): Pick<SessionEntity, 'tokenHash' | 'expiresAt'> {
  return {
    tokenHash: hashToken(refreshToken),
    expiresAt: dayjs().add(IDLE_DAYS, 'day').toISOString(),
  };
}

function sessionEnded(): Refusal {
  return new Refusal('unauthorized', 'Your session has ended. Sign in again.', 401);
}

@Injectable()
export class SessionsService implements OnApplicationBootstrap {
  constructor(
    private readonly database: DataSource,
    private readonly jwt: JwtService,
    @Inject(CONFIG) private readonly config: Config,
  ) {}

  async open(
    userId: string,
    { installationId = randomUUID(), deviceName }: Credentials,
  ): Promise<Tokens> {
    const refreshToken = randomBytes(32).toString('base64url');
    const session = {
      id: randomUUID(),
      userId,
      prefix: await this.prefixOf(userId, installationId),
    };
    await this.database.manager.update(
      InstallationEntity,
      { prefix: session.prefix },
      { deviceName, signedInAt: dayjs().toISOString() },
    );
    await this.database.manager.insert(SessionEntity, { ...session, ...renewedWith(refreshToken) });
    return this.tokensOf(session, refreshToken);
  }

  async refresh(refreshToken: string): Promise<Tokens> {
    const { manager } = this.database;
    const session = await manager.findOneBy(SessionEntity, holding(refreshToken));
    if (!session || dayjs().isAfter(session.expiresAt)) throw sessionEnded();

    // Each token has one successor, so a repeated request gets the same answer.
    const next = createHmac('sha256', this.config.JWT_SECRET)
      .update(`refresh ${refreshToken}`)
      .digest('base64url');
    await manager.update(SessionEntity, holding(refreshToken), {
      previousTokenHash: hashToken(refreshToken),
      ...renewedWith(next),
    });
    return this.tokensOf(session, next);
  }

  async close(refreshToken: string): Promise<void> {
    await this.database.manager.delete(SessionEntity, holding(refreshToken));
  }

  async identify(accessToken: string): Promise<Caller> {
    const claims = await this.jwt.verifyAsync<AccessClaims>(accessToken).catch(() => undefined);
    const caller = claims?.sid && (await loadCaller(this.database.manager, claims.sub, claims.sid));
    if (!caller) throw sessionEnded();
    return { ...caller, sessionId: claims.sid };
  }

  onApplicationBootstrap(): Promise<void> {
    return this.forgetExpired();
  }

  @Cron(CronExpression.EVERY_HOUR)
  async forgetExpired(): Promise<void> {
    await this.database.manager.delete(SessionEntity, {
      expiresAt: LessThan(dayjs().toISOString()),
    });
  }

  private async tokensOf(
    { id, userId, prefix }: Pick<SessionEntity, 'id' | 'userId' | 'prefix'>,
    refreshToken: string,
  ): Promise<Tokens> {
    const caller = await loadCaller(this.database.manager, userId, id);
    if (!caller) throw sessionEnded();
    const claims: Omit<AccessClaims, 'exp'> = {
      sub: userId,
      sid: id,
      role: caller.role,
      name: caller.name,
    };
    return { accessToken: await this.jwt.signAsync(claims), refreshToken, prefix };
  }

  private async prefixOf(userId: string, installationId: string): Promise<string> {
    const installations = this.database.getRepository(InstallationEntity);
    const known = await installations.findOneBy({ userId, installationId });
    if (known) return known.prefix;

    // If the prefix is taken nothing is inserted, and the next round draws another.
    const prefix = Array.from(
      { length: 5 },
      () => PREFIX_LETTERS[randomInt(PREFIX_LETTERS.length)],
    ).join('');
    const values = { prefix, userId, installationId, signedInAt: dayjs().toISOString() };
    await installations.createQueryBuilder().insert().values(values).orIgnore().execute();
    return this.prefixOf(userId, installationId);
  }
}
