import { numbersIn } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { Field } from '../form/Field';
import { Banner } from '../ui/Banner';
import { Chips } from '../ui/Chips';
import { CameraDialog } from './CameraDialog';

type Props = { title: string; onNumber(number: string): void; onClose(): void };

/** Reads a number off a label. Where it finds several, the user picks. */
export function NumberScanner({ title, onNumber, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { images, readText } = useDevice();
  const [found, setFound] = useState<string[]>();

  function choose(number: string): void {
    onNumber(number);
    onClose();
  }

  async function read(uri: string): Promise<void> {
    setFound(undefined);
    // The engine misses text that is stored sideways.
    const numbers = numbersIn(await readText((await images.prepare(uri)).uri));
    if (numbers[0] && numbers.length === 1) choose(numbers[0]);
    else setFound(numbers);
  }

  return (
    <CameraDialog
      title={title}
      shutterLabel={t('ocr.read')}
      deniedMessage={t('ocr.typeInstead')}
      onShot={read}
      onClose={onClose}
    >
      {found?.length === 0 && <Banner tone="warning" message={t('ocr.none')} />}
      {found && found.length > 0 && (
        <Field label={t('ocr.which')}>
          <Chips
            wrap={found.length <= 8}
            choices={found.map((value) => ({ value, label: value }))}
            value=""
            onChange={choose}
          />
        </Field>
      )}
    </CameraDialog>
  );
}
