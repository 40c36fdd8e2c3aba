import { hasPin, latitude, longitude, Refusal, type Point } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { useDevice } from '@/context/device';
import type { CustomerForm } from '@/hooks/customers/useCustomerForm';
import { askForFix } from '@/services/core/position';
import { NumberField } from '../form/NumberField';
import { Row, Stack } from '../layout/Stack';
import { PlaceSheet } from '../map/PlaceSheet';
import { Chip } from '../ui/Chips';
import { TerritorySuggestion } from './TerritorySuggestion';

const pointSchema = z.object({ lat: latitude, lng: longitude }).refine(hasPin);

/** A customer's pin: typed, taken from where the user stands, or chosen on the map. */
export function PinFields({ form, isNew }: { form: CustomerForm; isNew: boolean }): ReactNode {
  const { t } = useTranslation();
  const { locator, MapView } = useDevice();
  const [isChoosing, setIsChoosing] = useState(false);
  const { control } = form;
  const [lat, lng] = useWatch({ control, name: ['lat', 'lng'] });
  const pin = pointSchema.safeParse({ lat, lng }).data ?? null;

  function setPin(point: Point): void {
    for (const axis of ['lat', 'lng'] as const)
      form.setValue(axis, Number(point[axis].toFixed(6)), { shouldDirty: true });
    form.clearErrors(['lat', 'lng']);
  }

  async function pinHere(): Promise<void> {
    const fix = await askForFix(locator);
    if (!fix) throw new Refusal('no_position', t('pins.noPosition'));
    setPin(fix);
  }

  return (
    <Stack>
      <Row gap="md" align="flex-start">
        {(['lat', 'lng'] as const).map((axis) => (
          <NumberField
            key={axis}
            control={control}
            name={axis}
            label={t(`customers.${axis}`)}
            keypad="signed"
            flex={1}
            optional
          />
        ))}
      </Row>
      <Row>
        <Chip icon="my-location" label={t('pins.here')} onPress={pinHere} />
        {MapView && <Chip icon="map" label={t('pins.onMap')} onPress={() => setIsChoosing(true)} />}
      </Row>
      <TerritorySuggestion form={form} pin={pin} isNew={isNew} />
      {isChoosing && MapView && (
        <PlaceSheet
          MapView={MapView}
          place={pin}
          onPick={setPin}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Stack>
  );
}
