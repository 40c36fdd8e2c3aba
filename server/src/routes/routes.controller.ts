import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import { ROLES, routeRequestSchema, type RouteReply, type RouteRequest } from '@shelfround/domain';
import { Allow } from '../auth/access.decorators.ts';
import { optimiseRoute } from './optimiser.ts';

@Controller('routes')
@Allow(...ROLES)
export class RoutesController {
  @Post('optimise')
  @HttpCode(200)
  optimise(@Body({ schema: routeRequestSchema }) request: RouteRequest): Promise<RouteReply> {
    return optimiseRoute(request);
  }
}
