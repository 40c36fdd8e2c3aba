import type { Slot } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useDevice } from '@/context/device';
import { preparePicked } from '@/services/core/media/intake';
import { Button } from '../buttons/Button';
import { Field } from '../form/Field';
import { Panel } from '../layout/Panel';
import { Row } from '../layout/Stack';
import { SlotEditor } from './SlotEditor';

type Props = {
  uri: string | null | undefined;
  slots: Slot[];
  error: string | undefined;
  onImage(uri: string): void;
  onSlots(slots: Slot[]): void;
};

/** A planogram's image, and the way into its slots. */
export function ShelfField({ uri, slots, error, onImage, onSlots }: Props): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const [isEditing, setIsEditing] = useState(false);

  async function choose(): Promise<void> {
    const [picked] = await device.images.pick(1);
    if (!picked) return;
    onImage(await preparePicked(device, picked));
    setIsEditing(slots.length === 0);
  }

  return (
    <Field
      label={t('planograms.shelf')}
      error={error}
      hint={uri ? t('planograms.slots', { count: slots.length }) : undefined}
    >
      {uri ? (
        <Panel padded>
          <Image
            accessibilityLabel={t('planograms.shelf')}
            source={{ uri }}
            resizeMode="contain"
            style={styles.preview}
          />
          <Row>
            <Button flex={1} kind="neutral" label={t('planograms.replaceImage')} onPress={choose} />
            <Button
              flex={1}
              kind="secondary"
              label={t('planograms.editSlots')}
              onPress={() => setIsEditing(true)}
            />
          </Row>
          {isEditing && (
            <SlotEditor
              uri={uri}
              slots={slots}
              onChange={onSlots}
              onClose={() => setIsEditing(false)}
            />
          )}
        </Panel>
      ) : (
        <Button
          kind="secondary"
          icon="add-photo-alternate"
          label={t('planograms.chooseImage')}
          onPress={choose}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ preview: { height: 160 } });
