import { Body, Controller, HttpCode, Param, Post } from '@nestjs/common';
import { ApiTags } from '@nestjs/swagger';
import { id, type Fields, type OpResult } from '@shelfround/domain';
import * as z from 'zod';
import { AllowKey } from '../auth/access.decorators.ts';
import { FeedsService } from './feeds.service.ts';
import { ApiReply, feedItemSchema } from './openapi.ts';
import { OrderStatusService } from './order-status.service.ts';

const STATUSES = { confirm: 'confirmed', cancel: 'cancelled' } as const;

const actionSchema = z.enum(['confirm', 'cancel']);
type Action = z.infer<typeof actionSchema>;

const idsSchema = z.object({ ids: z.array(id).max(1000) });
const resultSchema = z.object({
  id,
  status: z.int(),
  code: z.string().optional(),
  message: z.string().optional(),
});

@Controller('integration/v1/orders')
@AllowKey('write')
@ApiTags('Integration')
export class OrderStatusController {
  constructor(
    private readonly statuses: OrderStatusService,
    private readonly feeds: FeedsService,
  ) {}

  @Post(':id/:action')
  @HttpCode(200)
  @ApiReply('Confirm or cancel an order', feedItemSchema('orders'))
  async one(
    @Param('id', { schema: id }) orderId: string,
    @Param('action', { schema: actionSchema }) action: Action,
  ): Promise<Fields | undefined> {
    await this.statuses.set(orderId, STATUSES[action]);
    const [order] = await this.feeds.items('orders', [orderId]);
    return order;
  }

  @Post(':action')
  @HttpCode(200)
  @ApiReply('Confirm or cancel several orders', z.object({ results: z.array(resultSchema) }))
  async many(
    @Param('action', { schema: actionSchema }) action: Action,
    @Body({ schema: idsSchema }) { ids }: z.infer<typeof idsSchema>,
  ): Promise<{ results: OpResult[] }> {
    return { results: await this.statuses.setEach(ids, STATUSES[action]) };
  }
}
