import { useNavigation } from '@react-navigation/native';
import { totalUnits } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import type { ProductScanning } from '@/hooks/scanning/useProductScanner';
import type { SheetEditor } from '@/hooks/stock/useStockSheet';
import { Button } from '../buttons/Button';
import { Picker } from '../dialogs/Picker';
import { ReasonSheet } from '../dialogs/ReasonSheet';
import { Row, Stack } from '../layout/Stack';
import { ScanButton } from '../scanning/ProductScanner';
import { Text } from '../ui/Text';
import { locationsWhere } from './LocationChip';

const REASONS = {
  receipt: ['supplier', 'opening', 'found'],
  writeOff: ['damaged', 'expired', 'lost'],
} as const;

type Props = { sheet: SheetEditor; scanner: ProductScanning; hasFaults: boolean };

/** Posts the sheet, first asking for its reason or its destination. */
export function SheetActions({ sheet, scanner, hasFaults }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notify } = useNotices();
  const [isAsking, setIsAsking] = useState(false);
  const { kind, lines, locationId } = sheet;
  const close = (): void => setIsAsking(false);

  async function post(details?: { reason?: string; to?: string }): Promise<void> {
    await sheet.post(details);
    notify(t('stock.posted'));
    navigation.goBack();
  }

  return (
    <Row>
      <Stack flex={1} gap="xs">
        <Text variant="small" color="muted">
          {t('stock.products', { count: lines.length })}
        </Text>
        <Text variant="heading">{t('stock.units', { count: totalUnits(lines) })}</Text>
      </Stack>
      <ScanButton scanner={scanner} />
      <Button
        flex={1}
        label={t(`stock.sheets.${kind}.post`)}
        disabled={lines.length === 0 || hasFaults}
        onPress={() => (kind === 'count' ? post() : setIsAsking(true))}
      />
      {isAsking && kind === 'transfer' && (
        <Picker
          title={t('stock.destination')}
          source={locationsWhere({ exceptId: locationId })}
          onPick={({ id }) => post({ to: id })}
          onClose={close}
        />
      )}
      {isAsking && (kind === 'receipt' || kind === 'writeOff') && (
        <ReasonSheet
          title={t('stock.why')}
          reasons={REASONS[kind].map((reason) => t(`stock.reasons.${reason}`))}
          onGive={(reason) => post({ reason })}
          onClose={close}
        />
      )}
    </Row>
  );
}
