import { createSecretKey } from 'node:crypto';
import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { JwtModule } from '@nestjs/jwt';
import { CONFIG, type Config } from '../config.ts';
import { IntegrationKeysModule } from '../integration-keys/integration-keys.module.ts';
import { AccessGuard } from './access.guard.ts';
import { AuthController } from './auth.controller.ts';
import { SessionsService } from './sessions.service.ts';
import { SignInService } from './sign-in.service.ts';

@Module({
  imports: [
    IntegrationKeysModule,
    JwtModule.registerAsync({
      inject: [CONFIG],
      useFactory: (config: Config) => ({
        secret: createSecretKey(config.JWT_SECRET, 'utf8'),
        signOptions: { expiresIn: '15m' },
        verifyOptions: { algorithms: ['HS256'] },
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [SessionsService, SignInService, { provide: APP_GUARD, useClass: AccessGuard }],
  exports: [JwtModule, SignInService],
})
export class AuthModule {}
