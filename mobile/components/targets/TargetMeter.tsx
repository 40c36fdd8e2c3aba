import { targetPace, type Target, type TargetPace } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { useKpiFormat } from '@/hooks/reports/useKpiFormat';
import type { Palette } from '@/styles/theme';
import { formatNumber, joinFacts } from '@/utils/format';
import { Meter } from '../data/Meter';
import { Text } from '../ui/Text';

const PACE_COLORS: Record<TargetPace['state'], keyof Palette> = {
  met: 'success',
  on_track: 'accent',
  behind: 'warning',
  missed: 'danger',
  upcoming: 'muted',
};

type Props = {
  target: Target;
  /** Undefined while it is not known. Then only the goal shows. */
  actual: number | null | undefined;
  /** The figure is only a part of the person's, so it says nothing of their pace. */
  isPartial?: boolean;
  /** Whose it is, where the screen does not say. */
  owner?: string;
  onPress?(): unknown;
};

export function TargetMeter({ target, actual, isPartial, owner, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useKpiFormat();
  const { state, share, remaining, perDay } = targetPace(target, actual ?? null, useCompanyToday());
  const { metric } = target;
  const name = t(`kpis.names.${metric}`);
  const goal = format(metric, target.goal);
  if (actual === undefined)
    return <Meter title={name} figure={t('targets.goalOnly', { goal })} onPress={onPress} />;

  function need(): string | null {
    if (perDay === null)
      return state === 'behind'
        ? t('targets.pointsShort', { points: formatNumber(remaining) })
        : null;
    // Rounded up, so that keeping the pace reaches the goal.
    const amount = metric === 'visits' ? Math.ceil(perDay * 10) / 10 : Math.ceil(perDay);
    return t('targets.perDay', { amount: format(metric, amount) });
  }

  const color = isPartial ? 'muted' : PACE_COLORS[state];
  const pace = joinFacts(owner ? name : t(`targets.states.${state}`), need());
  return (
    <Meter
      title={owner ?? name}
      figure={t(actual === null ? 'targets.goalOnly' : 'targets.progress', {
        actual: format(metric, actual),
        goal,
      })}
      share={share}
      color={color}
      onPress={onPress}
    >
      <Text variant="small" color={color}>
        {isPartial ? t('targets.partial') : pace}
      </Text>
    </Meter>
  );
}
