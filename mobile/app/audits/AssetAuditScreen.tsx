import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AssetAuditCard } from '@/components/assets/AssetAuditCard';
import { AssetScanner } from '@/components/assets/AssetScanner';
import { Button } from '@/components/buttons/Button';
import { Card } from '@/components/data/Card';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import { Pill } from '@/components/ui/Pill';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { finishAssetRound, getAssetRound } from '@/services/entities/assetAudits';

export function AssetAuditScreen({ route }: StaticScreenProps<{ stepId: string }>): ReactNode {
  const { stepId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { confirm } = useNotices();
  const [isScanning, setIsScanning] = useState(false);
  const query = useLocalQuery(getAssetRound, stepId);
  const round = query.data;
  if (!round) return <PendingScreen title={t('assets.audit')} query={query} />;

  const count = round.assets.filter(({ audit }) => !audit).length;
  const scan = (): void => setIsScanning(true);

  async function finish(): Promise<void> {
    const question = {
      title: t('assets.missingTitle', { count }),
      message: t('assets.missingMessage'),
      action: t('assets.reportMissing'),
      destructive: true,
    };
    if (count > 0 && !(await confirm(question))) return;
    await finishAssetRound(store, stepId);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('assets.audit')}
      footer={
        <Row gap="md">
          <Button
            flex={1}
            kind={count > 0 ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={finish}
          />
          <Button
            flex={2}
            kind={count > 0 ? 'primary' : 'secondary'}
            icon="qr-code-scanner"
            label={t('assets.scan')}
            onPress={scan}
          />
        </Row>
      }
    >
      <Stack>
        {round.assets.map((asset) => (
          <AssetAuditCard key={asset.id} step={round.step} asset={asset} onScan={scan} />
        ))}
        {round.strays.map(({ id, finding, barcode }) => (
          <Card
            key={id}
            title={t(`assets.findings.${finding}`)}
            pill={<Pill tone="warning" label={t('assets.reported')} />}
            lines={[{ icon: 'qr-code-2', text: barcode }]}
          />
        ))}
      </Stack>
      {isScanning && <AssetScanner round={round} onClose={() => setIsScanning(false)} />}
    </Screen>
  );
}
