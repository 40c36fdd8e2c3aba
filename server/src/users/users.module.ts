import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { syncs } from '../sync/record-types.ts';
import { PasswordController } from './password.controller.ts';
import { PhonesService } from './phones.service.ts';
import { userSync } from './user.sync.ts';
import { UsersController } from './users.controller.ts';
import { UsersService } from './users.service.ts';

@Module({
  imports: [AuthModule],
  controllers: [UsersController, PasswordController],
  providers: [UsersService, PhonesService, syncs(userSync)],
})
export class UsersModule {}
