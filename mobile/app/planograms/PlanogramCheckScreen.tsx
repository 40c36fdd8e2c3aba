import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { planogramScore } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { PhotoCamera } from '@/components/camera/PhotoCamera';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Row, Stack } from '@/components/layout/Stack';
import { PhotoRow } from '@/components/media/PhotoRow';
import { ShelfPicture } from '@/components/planograms/ShelfPicture';
import { SlotBox } from '@/components/planograms/SlotBox';
import { SlotVerdict } from '@/components/planograms/SlotVerdict';
import { Text } from '@/components/ui/Text';
import { StepProgress, StepToolbar } from '@/components/visits/StepToolbar';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import {
  addShelfPhoto,
  getShelfCheck,
  markRestCompliant,
  markSlot,
  type ShelfCheck,
} from '@/services/entities/planogramChecks';
import { completeStep } from '@/services/entities/steps';
import { formatNumber } from '@/utils/format';

export function PlanogramCheckScreen({ route }: StaticScreenProps<{ stepId: string }>): ReactNode {
  const query = useLocalQuery(getShelfCheck, route.params.stepId);
  return query.data ? <PlanogramCheck {...query.data} /> : <PendingScreen title="" query={query} />;
}

function PlanogramCheck({ step, planogram, slots, slotResults, photoId }: ShelfCheck): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { notifyError } = useNotices();
  const [slotId, setSlotId] = useState<string | null>(null);
  const [camera, setCamera] = useState<{ slotId: string | null }>();
  const results = new Map(slotResults.map((result) => [result.slotId, result]));
  const [done, total] = [results.size, slots.length];
  const chosen = slots.find(({ id }) => id === slotId);
  const shownPhotoId = results.get(slotId ?? '')?.photoId ?? photoId;

  async function finish(): Promise<void> {
    await completeStep(store, step.id);
    navigation.goBack();
  }

  const footer = (
    <>
      <View style={styles.verdict}>
        {chosen ? (
          <SlotVerdict
            name={chosen.product?.name ?? t('planograms.noProduct')}
            result={results.get(chosen.id)}
            // Not awaited: the same button must take the next slot's mark at once.
            onMark={(compliant) =>
              void markSlot(store, step.id, chosen.id, compliant).catch(notifyError)
            }
            onCamera={() => setCamera({ slotId })}
          />
        ) : (
          <Text color="muted" align="center">
            {t('planograms.checkHint')}
          </Text>
        )}
      </View>
      <Row align="flex-end">
        {shownPhotoId && (
          <PhotoRow
            ids={[shownPhotoId]}
            onAdd={(photo) =>
              addShelfPhoto(store, step.id, shownPhotoId === photoId ? null : slotId, photo)
            }
          />
        )}
        <Stack flex={1}>
          {done < total ? (
            <Button
              icon="done-all"
              label={t('planograms.markRest')}
              onPress={() => markRestCompliant(store, step.id)}
            />
          ) : (
            <Button label={t('common.done')} onPress={finish} />
          )}
        </Stack>
      </Row>
    </>
  );
  return (
    <Screen
      title={planogram.name || t('planograms.one')}
      actions={
        <IconButton
          icon="add-a-photo"
          label={t('planograms.shelfPhoto')}
          onPress={() => setCamera({ slotId: null })}
        />
      }
      footer={footer}
      fill
    >
      <StepToolbar>
        <StepProgress
          label={t('planograms.marked', { done, total })}
          share={done / total}
          end={
            done > 0 && (
              <Text variant="strong" color="accent">
                {t('planograms.compliance', {
                  percent: formatNumber(planogramScore(slots, slotResults)),
                })}
              </Text>
            )
          }
        />
      </StepToolbar>
      <ShelfPicture imageId={planogram.imageId}>
        {slots.map((slot, index) => {
          const result = results.get(slot.id);
          const name = t('planograms.slot', { number: index + 1, name: slot.product?.name ?? '' });
          return (
            <SlotBox
              key={slot.id}
              box={slot}
              label={
                result
                  ? `${name}, ${t(result.compliant ? 'planograms.compliant' : 'planograms.wrong')}`
                  : name
              }
              tone={result ? (result.compliant ? 'success' : 'danger') : 'neutral'}
              icon={result && (result.compliant ? 'check' : 'close')}
              selected={slot.id === slotId}
              onPress={() => setSlotId(slot.id)}
            />
          );
        })}
      </ShelfPicture>
      {camera && (
        <PhotoCamera
          title={t(camera.slotId ? 'planograms.slotPhoto' : 'planograms.shelfPhoto')}
          limit={1}
          onPhoto={(photo) => addShelfPhoto(store, step.id, camera.slotId, photo)}
          onClose={() => setCamera(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // As tall empty as filled, so that choosing a slot does not move the picture.
  verdict: { minHeight: 70, justifyContent: 'center' },
});
