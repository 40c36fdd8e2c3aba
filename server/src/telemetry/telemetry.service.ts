import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { TELEMETRY_DAYS, type TelemetryBatch, type TelemetryReport } from '@shelfround/domain';
import { DataSource } from 'typeorm';

@Injectable()
export class TelemetryService implements OnApplicationBootstrap {
  constructor(private readonly database: DataSource) {}

  async add({ appVersion, platform, counts }: TelemetryBatch): Promise<void> {
    await this.database.query(
      `INSERT INTO telemetry_count AS kept (day, screen, error, frames, "appVersion", platform, count)
       SELECT least(day, current_date), screen, error, frames, $1, $2, sum(count)
       FROM json_to_recordset($3) AS sent(day date, screen text, error text, frames jsonb, count int)
       GROUP BY 1, 2, 3, 4 ORDER BY 1, 2, 3, 4
       ON CONFLICT (day, "appVersion", platform, screen, error, frames) DO UPDATE SET count = kept.count + excluded.count`,
      [appVersion, platform, JSON.stringify(counts)],
    );
  }

  async report(): Promise<TelemetryReport> {
    return {
      crashes: await this.database.query(
        `SELECT max(day)::text AS day, screen, error, frames, "appVersion", platform, sum(count)::float AS count
         FROM telemetry_count WHERE error <> '' GROUP BY 2, 3, 4, 5, 6 ORDER BY 1 DESC, count DESC LIMIT 100`,
      ),
      screens: await this.database.query(
        `SELECT screen, sum(count)::float AS count FROM telemetry_count WHERE error = '' GROUP BY 1 ORDER BY 2 DESC LIMIT 200`,
      ),
    };
  }

  onApplicationBootstrap(): Promise<void> {
    return this.forgetOld();
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM)
  async forgetOld(): Promise<void> {
    await this.database.query('DELETE FROM telemetry_count WHERE day < current_date - $1::int', [
      TELEMETRY_DAYS,
    ]);
  }
}
