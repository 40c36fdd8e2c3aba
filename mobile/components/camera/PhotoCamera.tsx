import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import type { FileContent } from '@/services/core/media/heldFiles';
import { photoFrom, takeFromGallery } from '@/services/core/media/intake';
import { CameraDialog } from './CameraDialog';

export const GALLERY_LIMIT = 10;

type Props = {
  title: string;
  /** How many may be chosen from the gallery at once. */
  limit?: number;
  onPhoto(photo: FileContent): unknown;
  onClose(): void;
};

/** Takes a photo or lets the user choose some, and closes once they are kept. */
export function PhotoCamera({ title, limit = GALLERY_LIMIT, onPhoto, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();

  async function keep(uri: string): Promise<void> {
    await onPhoto(await photoFrom(device, { uri }));
    onClose();
  }

  async function choose(): Promise<void> {
    if (await takeFromGallery(device, limit, onPhoto)) onClose();
  }

  return (
    <CameraDialog
      title={title}
      shutterLabel={t('camera.take')}
      deniedMessage={t('camera.chooseInstead')}
      other={{ label: t('media.gallery'), onPress: choose }}
      onShot={keep}
      onClose={onClose}
    />
  );
}
