import type { StaticScreenProps } from '@react-navigation/native';
import {
  driverLogEntrySchema,
  ODOMETER_BACKWARDS,
  readingsAreInOrder,
  type DriverLogEntry,
} from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { Fact } from '@/components/data/Fact';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/layout/Stack';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useToday } from '@/hooks/core/useToday';
import { usePositionWatch } from '@/hooks/map/usePosition';
import { listStopsMade } from '@/services/entities/deliveries';
import { findLastReading, findLogEntry, saveLogEntry } from '@/services/entities/driverLog';
import { formatTime } from '@/utils/format';

const schema = driverLogEntrySchema
  .omit({ id: true, updatedAt: true, userId: true, fuelLitres: true, lat: true, lng: true })
  .refine(readingsAreInOrder, { path: ['odoEnd'], error: ODOMETER_BACKWARDS });

export function LogEntryScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  usePositionWatch();
  const { t } = useTranslation();
  const lastReading = useLocalQuery(findLastReading);
  if (lastReading.data === undefined)
    return <PendingScreen title={t('driverLog.title')} query={lastReading} />;
  return (
    <WithRecord id={route.params?.id} find={findLogEntry}>
      {(entry) => <LogForm entry={entry} odoStart={lastReading.data ?? undefined} />}
    </WithRecord>
  );
}

function LogForm({
  entry,
  odoStart,
}: {
  entry: DriverLogEntry | undefined;
  odoStart: number | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const form = useSchemaForm(schema, entry ?? { date: today, odoStart, fuel: [], trips: [] });
  const { control } = form;
  const fuel = useFieldArray({ control, name: 'fuel' });
  const trips = useFieldArray({ control, name: 'trips' });
  const stops = useLocalQuery(listStopsMade, useWatch({ control, name: 'date' })).data ?? [];

  return (
    <FormScreen
      title={t('driverLog.title')}
      form={form}
      onSave={(values) => saveLogEntry(store, entry?.id, values)}
    >
      <DayField control={control} name="date" label={t('dispatch.date')} />
      <Row gap="md" align="flex-start">
        <NumberField
          control={control}
          name="odoStart"
          label={t('driverLog.start')}
          keypad="whole"
          flex={1}
        />
        <NumberField
          control={control}
          name="odoEnd"
          label={t('driverLog.end')}
          keypad="whole"
          flex={1}
        />
      </Row>
      <Section
        title={t('driverLog.fuel')}
        action={{
          label: t('driverLog.addFuel'),
          onPress: () => fuel.append({ cost: null } as DriverLogEntry['fuel'][number]),
        }}
      >
        {fuel.fields.map(({ id }, index) => (
          <Row key={id} align="flex-end">
            <NumberField
              control={control}
              name={`fuel.${index}.litres`}
              label={t('driverLog.litres')}
              flex={1}
            />
            <NumberField
              control={control}
              name={`fuel.${index}.cost`}
              label={t('driverLog.cost')}
              flex={1}
              optional
            />
            <IconButton
              icon="close"
              label={t('common.remove')}
              onPress={() => fuel.remove(index)}
            />
          </Row>
        ))}
      </Section>
      <Section
        title={t('driverLog.trips')}
        action={{
          label: t('driverLog.addTrip'),
          onPress: () => trips.append({ destination: '', km: null }),
        }}
      >
        {stops.length > 0 && (
          <Panel>
            {stops.map(({ id, customerName, deliveredAt }) => (
              <Fact
                key={id}
                label={deliveredAt ? formatTime(deliveredAt) : ''}
                value={customerName ?? t('customers.gone')}
              />
            ))}
          </Panel>
        )}
        {trips.fields.map(({ id }, index) => (
          <Row key={id} align="flex-end">
            <TextField
              control={control}
              name={`trips.${index}.destination`}
              label={t('driverLog.destination')}
              flex={2}
            />
            <NumberField
              control={control}
              name={`trips.${index}.km`}
              label={t('driverLog.distance')}
              flex={1}
            />
            <IconButton
              icon="close"
              label={t('common.remove')}
              onPress={() => trips.remove(index)}
            />
          </Row>
        ))}
      </Section>
      <TextField control={control} name="notes" label={t('driverLog.notes')} multiline optional />
    </FormScreen>
  );
}
