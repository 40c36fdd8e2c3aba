import type { Monitoring } from '../models/monitoring.ts';
import { TARGET_METRICS } from '../models/target.ts';
import { dayEndInZone, dayInZone, dayStartInZone, listDays, monthRange } from './companyDays.ts';
import { isAvailabilityQuestion } from './questions.ts';

export const KPIS = [...TARGET_METRICS, 'perfect_store', 'strike_rate', 'route_adherence'] as const;
export type Kpi = (typeof KPIS)[number];
export type Kpis = Record<Kpi, number | null>;

/** One user's or territory's row of a KPI's query. A total has no `whole`. */
export type KpiTally = { ownerId: string; part: number; whole: number | null };

/** Totals grow through the month. The other KPIs are ratios, from 0 to 100. */
export function isTotalKpi(kpi: Kpi): boolean {
  return kpi === 'sales_value' || kpi === 'visits';
}

/** The figure of one user, or of several together, to four decimals. A ratio with no data is null. */
export function kpiValue(kpi: Kpi, tallies: readonly Omit<KpiTally, 'ownerId'>[]): number | null {
  const part = tallies.reduce((sum, tally) => sum + tally.part, 0);
  const whole = isTotalKpi(kpi) ? 1 : tallies.reduce((sum, tally) => sum + (tally.whole ?? 0), 0);
  return whole ? Number((part / whole).toFixed(4)) : null;
}

export function availabilityQuestionIds(
  monitorings: readonly Pick<Monitoring, 'questions'>[],
): string[] {
  return monitorings.flatMap(({ questions }) =>
    questions.filter(isAvailabilityQuestion).map(({ id }) => id),
  );
}

type KpiRequest = {
  month: string;
  now: string;
  timeZone: string;
  monitorings: readonly Pick<Monitoring, 'questions'>[];
};

/** The values of the `:names` in `kpiQueries`. */
export function kpiParameters({
  month,
  now,
  timeZone,
  monitorings,
}: KpiRequest): Record<string, string | string[]> {
  const range = monthRange(month);
  return {
    start: dayStartInZone(range.from, timeZone),
    end: dayEndInZone(range.to, timeZone),
    tonight: dayEndInZone(dayInZone(now, timeZone), timeZone),
    dayStarts: listDays(range).map((day) => dayStartInZone(day, timeZone)),
    availabilityIds: availabilityQuestionIds(monitorings),
  };
}
