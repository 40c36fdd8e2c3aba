import type { Target } from '../models/target.ts';
import { countDays, monthRange } from './companyDays.ts';
import { derivedId } from './ids.ts';
import { isTotalKpi } from './kpis.ts';
import { subtractMoney } from './money.ts';
import { Refusal } from './refusal.ts';

export type TargetPace = {
  state: 'met' | 'on_track' | 'behind' | 'missed' | 'upcoming';
  /** Of the goal: 1 is all of it. */
  share: number;
  remaining: number;
  /** What each day left, today included, must add. Null for a ratio, and when none is left or needed. */
  perDay: number | null;
};

/** So that two supervisors who set the same target make one record. */
export function targetIdOf({
  userId,
  metric,
  period,
}: Pick<Target, 'userId' | 'metric' | 'period'>): string {
  return derivedId('target', userId, metric, period);
}

export function checkGoal({ metric, goal }: Pick<Target, 'metric' | 'goal'>): void {
  if (!isTotalKpi(metric) && goal > 100)
    throw new Refusal('goal_over_100', 'A goal in percent cannot be above 100.');
}

/** A total is on track while it keeps up with the days already gone. A ratio is behind until it is met. */
export function targetPace(
  { metric, goal, period }: Pick<Target, 'metric' | 'goal' | 'period'>,
  actual: number | null,
  today: string,
): TargetPace {
  const range = monthRange(period);
  const remaining = Math.max(0, subtractMoney(goal, actual ?? 0));
  const share = goal > 0 ? (actual ?? 0) / goal : 1;
  if (remaining === 0) return { state: 'met', share, remaining, perDay: null };
  if (today > range.to) return { state: 'missed', share, remaining, perDay: null };

  const days = countDays(range);
  const daysLeft = Math.min(days, countDays({ from: today, to: range.to }));
  const perDay = isTotalKpi(metric) ? remaining / daysLeft : null;
  if (today < range.from) return { state: 'upcoming', share, remaining, perDay };
  return {
    state: perDay !== null && perDay <= goal / days ? 'on_track' : 'behind',
    share,
    remaining,
    perDay,
  };
}
