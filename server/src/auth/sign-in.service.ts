import { randomUUID } from 'node:crypto';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { hash, verify } from '@node-rs/argon2';
import { Refusal, type Credentials } from '@shelfround/domain';
import { DataSource, LessThan } from 'typeorm';
import { UserEntity } from '../users/user.entity.ts';
import { SignInAttemptsEntity } from './sign-in-attempts.entity.ts';

const MAX_FAILURES = 10;
const WINDOW_MINUTES = 15;

@Injectable()
export class SignInService implements OnApplicationBootstrap {
  /** Checked for unknown logins, so that they take as long to refuse as known ones. */
  private readonly decoyHash = hash(randomUUID());

  constructor(private readonly database: DataSource) {}

  /** The id of the user with these credentials. Failures count per login, as a depot shares one address. */
  async verify({ login, password }: Credentials, address: string): Promise<string> {
    const userId = await this.database.transaction(async (manager) => {
      // The row stays locked until the verdict, so guesses sent together are counted one by one.
      const [{ count }] = await manager.query<[{ count: number }]>(
        `INSERT INTO sign_in_attempts AS a (login, address, count, "expiresAt")
         VALUES ($1, $2, 1, now() + make_interval(mins => $3))
         ON CONFLICT (login, address) DO UPDATE SET
           count = CASE WHEN a."expiresAt" < now() THEN 1 ELSE a.count + 1 END,
           "expiresAt" = CASE WHEN a."expiresAt" < now() THEN excluded."expiresAt" ELSE a."expiresAt" END
         RETURNING count`,
        [login, address, WINDOW_MINUTES],
      );
      if (count > MAX_FAILURES) {
        throw new Refusal(
          'too_many_sign_ins',
          `Too many failed sign-ins. Try again in ${WINDOW_MINUTES} minutes.`,
          429,
        );
      }

      const user = await manager.findOne(UserEntity, {
        where: { login, active: true },
        select: { id: true, passwordHash: true },
      });
      if (!(await verify(user?.passwordHash ?? (await this.decoyHash), password))) return undefined;
      await manager.delete(SignInAttemptsEntity, { login, address });
      return user?.id;
    });
    if (!userId) throw new Refusal('wrong_credentials', 'Wrong login or password.', 401);
    return userId;
  }

  onApplicationBootstrap(): Promise<void> {
    return this.forgetExpired();
  }

  @Cron(CronExpression.EVERY_HOUR)
  async forgetExpired(): Promise<void> {
    await this.database.manager.delete(SignInAttemptsEntity, {
      expiresAt: LessThan(new Date().toISOString()),
    });
  }
}
