import { Injectable } from '@nestjs/common';
import type { UserPhone } from '@shelfround/domain';
import { DataSource } from 'typeorm';
import { addToHistory } from '../history/add-to-history.ts';
import type { Caller } from '../auth/caller.ts';
import { InstallationEntity } from '../auth/installation.entity.ts';
import { SessionEntity } from '../auth/session.entity.ts';
import { UserEntity } from './user.entity.ts';

@Injectable()
export class PhonesService {
  constructor(private readonly database: DataSource) {}

  async list(userId: string): Promise<UserPhone[]> {
    const { manager } = this.database;
    const signedIn = new Set(
      (await manager.findBy(SessionEntity, { userId })).map(({ prefix }) => prefix),
    );
    const phones = await manager.find(InstallationEntity, {
      where: { userId },
      order: { signedInAt: 'DESC' },
    });
    return phones.map(({ prefix, deviceName, signedInAt, syncedAt }) => ({
      prefix,
      deviceName,
      signedInAt,
      syncedAt,
      isSignedIn: signedIn.has(prefix),
    }));
  }

  signOut(actor: Caller, userId: string, prefix: string): Promise<void> {
    return this.database.transaction(async (manager) => {
      const { deviceName } = await manager.findOneByOrFail(InstallationEntity, { userId, prefix });
      const { name } = await manager.findOneByOrFail(UserEntity, { id: userId });
      await manager.delete(SessionEntity, { prefix });
      await addToHistory(manager, actor, 'phoneSignedOut', name, { phone: deviceName || prefix });
    });
  }
}
