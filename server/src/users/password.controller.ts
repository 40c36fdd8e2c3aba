import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { passwordChangeSchema, Refusal, ROLES, type PasswordChange } from '@shelfround/domain';
import { Allow, CurrentCaller } from '../auth/access.decorators.ts';
import type { Caller } from '../auth/caller.ts';
import { SignInService } from '../auth/sign-in.service.ts';
import { UsersService } from './users.service.ts';

@Controller('auth/password')
@Allow(...ROLES)
export class PasswordController {
  constructor(
    private readonly users: UsersService,
    private readonly signIn: SignInService,
  ) {}

  @Post()
  @HttpCode(204)
  async change(
    @CurrentCaller() caller: Caller,
    @Body({ schema: passwordChangeSchema }) { currentPassword, password }: PasswordChange,
    @Ip() address: string,
  ): Promise<void> {
    const { login } = await this.users.get(caller.id);
    await this.signIn
      .verify({ login, password: currentPassword }, address)
      .catch((error: unknown) => {
        // A 401 would tell the phone that its session has ended.
        const isWrong = error instanceof Refusal && error.status === 401;
        throw isWrong
          ? new Refusal('wrong_password', 'That is not your current password.', 403)
          : error;
      });
    await this.users.update(caller, caller.id, { password });
  }
}
