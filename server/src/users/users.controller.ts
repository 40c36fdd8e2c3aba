import { Body, Controller, Delete, Get, HttpCode, Param, Patch, Post } from '@nestjs/common';
import {
  id,
  newUserSchema,
  userChangeSchema,
  type NewUser,
  type UserAccount,
  type UserChange,
  type UserPhone,
} from '@shelfround/domain';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { PhonesService } from './phones.service.ts';
import { UsersService } from './users.service.ts';

@Controller('users')
@Allow('admin')
export class UsersController {
  constructor(
    private readonly users: UsersService,
    private readonly phones: PhonesService,
  ) {}

  @Get()
  list(): Promise<UserAccount[]> {
    return this.users.list();
  }

  @Post()
  create(
    @CurrentCaller() caller: Caller,
    @Body({ schema: newUserSchema }) user: NewUser,
  ): Promise<UserAccount> {
    return this.users.create(caller, user);
  }

  @Get(':id')
  get(@Param('id', { schema: id }) userId: string): Promise<UserAccount> {
    return this.users.get(userId);
  }

  @Patch(':id')
  update(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: id }) userId: string,
    @Body({ schema: userChangeSchema }) change: UserChange,
  ): Promise<UserAccount> {
    return this.users.update(caller, userId, change);
  }

  @Get(':id/phones')
  listPhones(@Param('id', { schema: id }) userId: string): Promise<UserPhone[]> {
    return this.phones.list(userId);
  }

  @Delete(':id/phones/:prefix')
  @HttpCode(204)
  signOutPhone(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: id }) userId: string,
    @Param('prefix') prefix: string,
  ): Promise<void> {
    return this.phones.signOut(caller, userId, prefix);
  }
}
