import { gridBoxes, type Box } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { Item } from '../data/Item';
import { Sheet } from '../dialogs/Sheet';
import { Stepper } from '../form/Stepper';
import { Banner } from '../ui/Banner';

type Props = { hasSlots: boolean; onGrid(boxes: Box[]): void; onClose(): void };

export function GridSheet({ hasSlots, onGrid, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [rows, setRows] = useState(4);
  const [columns, setColumns] = useState(5);

  function apply(): void {
    onGrid(gridBoxes(rows, columns));
    onClose();
  }

  return (
    <Sheet title={t('planograms.grid')} onClose={onClose}>
      <Item
        title={t('planograms.gridRows')}
        end={<Stepper name={t('planograms.gridRows')} value={rows} max={15} onChange={setRows} />}
      />
      <Item
        title={t('planograms.gridColumns')}
        end={
          <Stepper
            name={t('planograms.gridColumns')}
            value={columns}
            max={30}
            onChange={setColumns}
          />
        }
      />
      {hasSlots && <Banner tone="warning" message={t('planograms.gridReplaces')} />}
      <Button
        label={t('planograms.gridApply', { count: rows * columns })}
        disabled={rows * columns === 0}
        onPress={apply}
      />
    </Sheet>
  );
}
