import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { useNearbyDevices } from '@/hooks/bluetooth/useNearbyDevices';
import { usePairings } from '@/hooks/bluetooth/usePairings';
import { withLink } from '@/services/bluetooth/link';
import type { DeviceRole } from '@/services/bluetooth/pairings';
import type { Peripheral } from '@/services/device/bluetooth';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { Sheet } from '../dialogs/Sheet';
import { Panel } from '../layout/Panel';
import { Banner } from '../ui/Banner';
import { BluetoothFault } from './BluetoothFault';

type Props = { role: DeviceRole; onClose(): void };

export function DeviceSearch(props: Props): ReactNode {
  const { t } = useTranslation();
  const [round, setRound] = useState(0);
  return (
    <Sheet title={t(`bluetooth.${props.role}.pair`)} onClose={props.onClose}>
      <Results key={round} {...props} onRetry={() => setRound(round + 1)} />
    </Sheet>
  );
}

function Results({ role, onClose, onRetry }: Props & { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  const { bluetooth } = useDevice();
  const [, change] = usePairings();
  const { found, isOver, fault } = useNearbyDevices();
  const [pairingId, setPairingId] = useState<string>();

  async function pair(peripheral: Peripheral): Promise<void> {
    setPairingId(peripheral.id);
    await withLink(bluetooth, role, peripheral).finally(() => setPairingId(undefined));
    await change({ [role]: peripheral });
    onClose();
  }

  return (
    <>
      {found.length > 0 && (
        <Panel>
          {found.map((peripheral) => (
            <Item
              key={peripheral.id}
              icon="bluetooth"
              title={peripheral.name}
              subtitle={peripheral.id === pairingId ? t('bluetooth.connecting') : null}
              onPress={() => pair(peripheral)}
            />
          ))}
        </Panel>
      )}
      {!isOver && (
        <Banner tone="info" icon="bluetooth-searching" message={t('bluetooth.searching')} />
      )}
      {fault ? <BluetoothFault fault={fault} /> : null}
      {isOver && !fault && found.length === 0 && (
        <Banner tone="warning" message={t(`bluetooth.${role}.noneFound`)} />
      )}
      {isOver && <Button kind="secondary" label={t('bluetooth.searchAgain')} onPress={onRetry} />}
    </>
  );
}
