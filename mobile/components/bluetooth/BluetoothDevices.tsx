import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '@/context/device';
import { useNotices } from '@/context/notices';
import { useProfile } from '@/context/session';
import { usePairings } from '@/hooks/bluetooth/usePairings';
import type { DeviceRole } from '@/services/bluetooth/pairings';
import { PAPER_WIDTHS } from '@/services/receipts/escPos';
import { printPage } from '@/services/receipts/issue';
import { pageOf } from '@/services/receipts/receipt';
import { space } from '@/styles/theme';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Item } from '../data/Item';
import { Panel } from '../layout/Panel';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { Chips } from '../ui/Chips';
import { DeviceSearch } from './DeviceSearch';
import { ScannerTest } from './ScannerTest';

const ICONS = { printer: 'print', scanner: 'barcode-reader' } as const;

/** The section of Settings that pairs, tests and forgets a printer and a scanner. */
export function BluetoothDevices(): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { company } = useProfile();
  const { notify } = useNotices();
  const [pairings, change] = usePairings();
  const [isTestingScanner, setIsTestingScanner] = useState(false);

  async function testPrinter(): Promise<void> {
    const lines = [
      { text: t('bluetooth.testLetters') },
      { text: t('bluetooth.testLeft'), value: t('bluetooth.testRight') },
    ];
    await printPage(
      device,
      pageOf({ title: t('bluetooth.printer.test'), sections: [lines] }, company, false),
    );
    notify(t('receipts.printed'));
  }

  return (
    <Section title={t('bluetooth.title')}>
      <Panel>
        <DeviceRow role="printer">
          <Chips
            choices={PAPER_WIDTHS.map((value) => ({
              value,
              label: t('bluetooth.paper', { width: value }),
            }))}
            value={pairings?.paperWidth}
            onChange={(paperWidth) => change({ paperWidth })}
          />
          <Button
            flex={1}
            kind="secondary"
            label={t('bluetooth.printer.test')}
            onPress={testPrinter}
          />
        </DeviceRow>
        <DeviceRow role="scanner">
          <Button
            flex={1}
            kind="secondary"
            label={t('bluetooth.scanner.test')}
            onPress={() => setIsTestingScanner(true)}
          />
        </DeviceRow>
      </Panel>
      {isTestingScanner && <ScannerTest onClose={() => setIsTestingScanner(false)} />}
    </Section>
  );
}

/** `children` are the tools of a device that is paired. */
function DeviceRow({ role, children }: { role: DeviceRole; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [pairings, change] = usePairings();
  const [isSearching, setIsSearching] = useState(false);
  const name = pairings?.[role]?.name;
  return (
    <>
      {name ? (
        <Stack gap="xs" style={styles.paired}>
          <Item
            icon={ICONS[role]}
            title={name}
            subtitle={t(`bluetooth.${role}.name`)}
            end={
              <IconButton
                icon="link-off"
                label={t('bluetooth.forget', { name })}
                onPress={() => change({ [role]: undefined })}
              />
            }
          />
          <Row>{children}</Row>
        </Stack>
      ) : (
        <Item
          icon={ICONS[role]}
          title={t(`bluetooth.${role}.pair`)}
          subtitle={t(`bluetooth.${role}.hint`)}
          onPress={() => setIsSearching(true)}
        />
      )}
      {isSearching && <DeviceSearch role={role} onClose={() => setIsSearching(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ paired: { paddingBottom: space.md } });
