import { Module, type DynamicModule } from '@nestjs/common';
import { ScheduleModule } from '@nestjs/schedule';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DataSource } from 'typeorm';
import { AssortmentsModule } from './assortments/assortments.module.ts';
import { AttentionModule } from './attention/attention.module.ts';
import { AuditsModule } from './audits/audits.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { CampaignsModule } from './campaigns/campaigns.module.ts';
import { CONFIG, type Config } from './config.ts';
import { CreditModule } from './credit/credit.module.ts';
import { CustomersModule } from './customers/customers.module.ts';
import { DayCloseModule } from './day-close/day-close.module.ts';
import { DeliveriesModule } from './deliveries/deliveries.module.ts';
import { DriverLogModule } from './driver-log/driver-log.module.ts';
import { ExportsModule } from './exports/exports.module.ts';
import { HealthModule } from './health/health.module.ts';
import { HistoryModule } from './history/history.module.ts';
import { ImportsModule } from './imports/imports.module.ts';
import { IntegrationKeysModule } from './integration-keys/integration-keys.module.ts';
import { IntegrationModule } from './integration/integration.module.ts';
import { InvoicesModule } from './invoices/invoices.module.ts';
import { MediaModule } from './media/media.module.ts';
import { MonitoringsModule } from './monitorings/monitorings.module.ts';
import { OrdersModule } from './orders/orders.module.ts';
import { PaymentsModule } from './payments/payments.module.ts';
import { PlanogramsModule } from './planograms/planograms.module.ts';
import { ProductsModule } from './products/products.module.ts';
import { ReportsModule } from './reports/reports.module.ts';
import { ReturnsModule } from './returns/returns.module.ts';
import { RoutesModule } from './routes/routes.module.ts';
import { SettingsModule } from './settings/settings.module.ts';
import { StockModule } from './stock/stock.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { TargetsModule } from './targets/targets.module.ts';
import { TasksModule } from './tasks/tasks.module.ts';
import { TelemetryModule } from './telemetry/telemetry.module.ts';
import { TerritoriesModule } from './territories/territories.module.ts';
import { UsersModule } from './users/users.module.ts';
import { VisitsModule } from './visits/visits.module.ts';

@Module({
  imports: [
    ScheduleModule.forRoot(),
    AssortmentsModule,
    AttentionModule,
    AuditsModule,
    AuthModule,
    CampaignsModule,
    CreditModule,
    CustomersModule,
    DayCloseModule,
    DeliveriesModule,
    DriverLogModule,
    ExportsModule,
    HealthModule,
    HistoryModule,
    ImportsModule,
    IntegrationKeysModule,
    IntegrationModule,
    InvoicesModule,
    MediaModule,
    MonitoringsModule,
    OrdersModule,
    PaymentsModule,
    PlanogramsModule,
    ProductsModule,
    ReportsModule,
    ReturnsModule,
    RoutesModule,
    SettingsModule,
    StockModule,
    SyncModule,
    TargetsModule,
    TasksModule,
    TelemetryModule,
    TerritoriesModule,
    UsersModule,
    VisitsModule,
  ],
})
export class AppModule {
  static with(config: Config, database: DataSource): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => database.options,
          dataSourceFactory: async () => database,
        }),
      ],
      providers: [{ provide: CONFIG, useValue: config }],
      exports: [CONFIG],
    };
  }
}
