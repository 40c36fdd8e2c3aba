import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBluetoothScanner } from '@/hooks/bluetooth/useBluetoothScanner';
import { Sheet } from '../dialogs/Sheet';
import { Banner } from '../ui/Banner';
import { BluetoothFault } from './BluetoothFault';

export function ScannerTest({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const [code, setCode] = useState<string>();
  const fault = useBluetoothScanner(setCode);
  return (
    <Sheet title={t('bluetooth.scanner.test')} onClose={onClose}>
      {fault ? (
        <BluetoothFault fault={fault} />
      ) : (
        <Banner
          tone="info"
          icon="bluetooth-connected"
          message={t(fault === null ? 'bluetooth.scanAnything' : 'bluetooth.connecting')}
        />
      )}
      {code ? <Banner tone="success" message={t('bluetooth.codeRead', { code })} /> : null}
    </Sheet>
  );
}
