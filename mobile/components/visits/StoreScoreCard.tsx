import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { getVisitScore } from '@/services/entities/storeScores';
import { formatNumber } from '@/utils/format';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { Pill } from '../ui/Pill';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

const TREND_COLORS = { up: 'success', down: 'danger', same: 'muted' } as const;

export function StoreScoreCard({ visitId }: { visitId: string }): ReactNode {
  const { t } = useTranslation();
  const result = useLocalQuery(getVisitScore, visitId).data;
  if (!result) return null;

  const { score, change, parts, fixes } = result;
  const trend = change ? (change > 0 ? 'up' : 'down') : 'same';
  return (
    <Section title={t('perfectStore.title')}>
      <Panel padded>
        <Row gap="md">
          <Text variant="display">{formatNumber(score)}</Text>
          <Stack gap="xs" flex={1}>
            <Text variant="small" color="muted">
              {t('perfectStore.outOf')}
            </Text>
            {change !== null && (
              <Text variant="label" color={TREND_COLORS[trend]}>
                {t(`perfectStore.${trend}`, { points: formatNumber(Math.abs(change)) })}
              </Text>
            )}
          </Stack>
        </Row>
        {parts.map(({ part, met }) => (
          <Row key={part}>
            <Stack flex={3}>
              <Text variant="small">{t(`perfectStore.parts.${part}`)}</Text>
            </Stack>
            <Stack flex={4}>
              <ProgressBar label={t(`perfectStore.parts.${part}`)} share={met} />
            </Stack>
            <Stack flex={1.4}>
              <Text variant="label" align="right">
                {t('perfectStore.met', { percent: Math.round(met * 100) })}
              </Text>
            </Stack>
          </Row>
        ))}
      </Panel>
      {fixes.length > 0 && (
        <>
          <Text variant="label" color="muted">
            {t('perfectStore.fixesTitle')}
          </Text>
          <Panel>
            {fixes.map(({ part, name, points }, index) => (
              <Item
                key={index}
                title={name || t(`perfectStore.parts.${part}`)}
                subtitle={t(`perfectStore.fixes.${part}`)}
                end={
                  <Pill
                    tone="success"
                    label={t('perfectStore.gain', { points: formatNumber(points) })}
                  />
                }
              />
            ))}
          </Panel>
        </>
      )}
    </Section>
  );
}
