import { Module } from '@nestjs/common';
import { syncs } from '../sync/record-types.ts';
import { userSync } from './user.sync.ts';
import { UsersController } from './users.controller.ts';
import { UsersService } from './users.service.ts';

@Module({ controllers: [UsersController], providers: [UsersService, syncs(userSync)] })
export class UsersModule {}
