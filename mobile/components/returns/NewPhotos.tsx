import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FileContent } from '@/services/core/media/heldFiles';
import { Button } from '../buttons/Button';
import { PhotoCamera } from '../camera/PhotoCamera';
import { Stack } from '../layout/Stack';
import { Banner } from '../ui/Banner';

type Props = { count: number; onAdd(photo: FileContent): void; onClear(): void };

/** The photos of a return that is not saved yet. */
export function NewPhotos({ count, onAdd, onClear }: Props): ReactNode {
  const { t } = useTranslation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  return (
    <Stack>
      {count > 0 && (
        <Banner
          tone="success"
          icon="photo"
          message={t('returns.photos', { count })}
          action={{ label: t('common.remove'), onPress: onClear }}
        />
      )}
      <Button
        kind="secondary"
        icon="photo-camera"
        label={t('returns.addPhoto')}
        onPress={() => setIsCameraOpen(true)}
      />
      {isCameraOpen && (
        <PhotoCamera
          title={t('returns.addPhoto')}
          onPhoto={onAdd}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Stack>
  );
}
