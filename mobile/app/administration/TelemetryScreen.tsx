import { TELEMETRY_DAYS, type TelemetryReport } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/data/Card';
import { Fact } from '@/components/data/Fact';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Banner } from '@/components/ui/Banner';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useServerQuery } from '@/hooks/core/useServerQuery';
import { formatDate, formatNumber } from '@/utils/format';

export function TelemetryScreen(): ReactNode {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number>();
  const query = useServerQuery<TelemetryReport>('/telemetry');
  if (!query.data) return <PendingScreen title={t('telemetry.title')} query={query} />;

  const { crashes, screens } = query.data;
  const inWords = (screen: string): string =>
    screen.replace(/\B[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return (
    <Screen title={t('telemetry.title')}>
      <Text variant="small" color="muted">
        {t('telemetry.about', { days: TELEMETRY_DAYS })}
      </Text>
      <Section title={t('telemetry.crashes')}>
        {crashes.length === 0 && <Banner tone="success" message={t('telemetry.noCrashes')} />}
        {crashes.map(({ error, screen, count, day, platform, appVersion, frames }, index) => (
          <Card
            key={index}
            title={[error, inWords(screen)].filter(Boolean).join(' · ')}
            pill={<Pill tone="danger" label={t('telemetry.times', { count })} />}
            lines={[
              {
                icon: 'smartphone',
                text: `${t(`telemetry.platforms.${platform}`)} · ${appVersion} · ${formatDate(day)}`,
              },
            ]}
            onPress={() => setOpened(opened === index ? undefined : index)}
          >
            {opened === index && (
              <Text selectable variant="small" color="muted">
                {frames.join('\n')}
              </Text>
            )}
          </Card>
        ))}
      </Section>
      <Section title={t('telemetry.usage')}>
        {screens.length === 0 ? (
          <Text color="muted">{t('telemetry.noUsage')}</Text>
        ) : (
          <Panel>
            {screens.map(({ screen, count }) => (
              <Fact key={screen} label={inWords(screen)} value={formatNumber(count)} />
            ))}
          </Panel>
        )}
      </Section>
    </Screen>
  );
}
