import { Body, Controller, Get, Param, Patch, Post } from '@nestjs/common';
import {
  id,
  newUserSchema,
  userChangeSchema,
  type NewUser,
  type UserAccount,
  type UserChange,
} from '@shelfround/domain';
import { Allow } from '../auth/access.decorators.ts';
import { UsersService } from './users.service.ts';

@Controller('users')
@Allow('admin')
export class UsersController {
  constructor(private readonly users: UsersService) {}

  @Get()
  list(): Promise<UserAccount[]> {
    return this.users.list();
  }

  @Post()
  create(@Body({ schema: newUserSchema }) user: NewUser): Promise<UserAccount> {
    return this.users.create(user);
  }

  @Patch(':id')
  update(
    @Param('id', { schema: id }) userId: string,
    @Body({ schema: userChangeSchema }) change: UserChange,
  ): Promise<UserAccount> {
    return this.users.update(userId, change);
  }
}
