import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { createScanGate } from '@/utils/scanGate';
import { Button } from '../buttons/Button';
import { Sheet } from '../dialogs/Sheet';
import { Field } from '../form/Field';
import { Input } from '../form/Input';
import { Row } from '../layout/Stack';
import { Banner } from '../ui/Banner';
import { Viewfinder } from './Viewfinder';

export type ScanMethod = 'scanned' | 'typed';

type Props = {
  /** Gets the code as it was read, once for each scan. */
  onScan(code: string, method: ScanMethod): unknown;
  onClose(): void;
  /** Tells what the last scan did. */
  children?: ReactNode;
};

/** Scans by camera or takes a typed code, for as long as it is mounted. */
export function BarcodeScanner({ onScan, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { notifyError } = useNotices();
  const [isScan] = useState(createScanGate);
  const [typed, setTyped] = useState('');

  async function report(code: string, method: ScanMethod): Promise<void> {
    try {
      await onScan(code, method);
    } catch (error) {
      notifyError(error);
    }
  }

  function submit(): void {
    if (typed.trim()) void report(typed.trim(), 'typed');
    setTyped('');
  }

  return (
    <Sheet title={t('camera.scanTitle')} onClose={onClose}>
      <Viewfinder
        height={220}
        onBarcode={(code) => isScan(code, Date.now()) && void report(code, 'scanned')}
        fallback={<Banner tone="warning" icon="no-photography" message={t('camera.typeInstead')} />}
      />
      {children}
      <Row align="flex-end">
        <Field label={t('camera.typeCode')} flex={1}>
          <Input
            aria-label={t('camera.typeCode')}
            icon="keyboard"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={submit}
            submitBehavior="submit"
            maxLength={100}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </Field>
        <Button label={t('camera.useCode')} disabled={!typed.trim()} onPress={submit} />
      </Row>
    </Sheet>
  );
}
