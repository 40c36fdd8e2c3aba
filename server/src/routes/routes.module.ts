import { Module } from '@nestjs/common';
import { RoutesController } from './routes.controller.ts';

@Module({ controllers: [RoutesController] })
export class RoutesModule {}
