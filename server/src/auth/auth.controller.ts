import { Body, Controller, HttpCode, Ip, Post } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  credentialsSchema,
  refreshSchema,
  tokensSchema,
  type Credentials,
  type RefreshRequest,
  type Tokens,
} from '@shelfround/domain';
import { Public } from './access.decorators.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Controller('auth')
@Public()
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('login')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: tokensSchema })
  async login(
    @Body({ schema: credentialsSchema }) credentials: Credentials,
    @Ip() address: string,
  ): Promise<Tokens> {
    return this.sessions.open(await this.signIn.verify(credentials, address), credentials);
  }

  @Post('refresh')
  @HttpCode(200)
  @ApiOkResponse({ standardSchema: tokensSchema })
  refresh(@Body({ schema: refreshSchema }) { refreshToken }: RefreshRequest): Promise<Tokens> {
    return this.sessions.refresh(refreshToken);
  }

  @Post('logout')
  @HttpCode(204)
  logout(@Body({ schema: refreshSchema }) { refreshToken }: RefreshRequest): Promise<void> {
    return this.sessions.close(refreshToken);
  }
}
