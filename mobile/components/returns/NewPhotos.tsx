import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/context/session';
import { holdFile, type FileContent } from '@/services/core/media/heldFiles';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { PhotoCamera } from '../camera/PhotoCamera';
import { Stack } from '../layout/Stack';
import { PhotoRow } from '../media/PhotoRow';

export type NewPhoto = FileContent & { id: string };

type Props = { photos: NewPhoto[]; onChange(change: (photos: NewPhoto[]) => NewPhoto[]): void };

/** The photos of a return that is not saved yet. */
export function NewPhotos({ photos, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function add(photo: FileContent): Promise<void> {
    const id = store.newId();
    // Held like a downloaded copy: it can be shown, is never sent, and is pruned if the form is left.
    await holdFile(store, photo, { id, status: 'downloaded', label: '' });
    onChange((all) => [...all, { ...photo, id }]);
  }

  return (
    <Stack>
      {photos.length > 0 && (
        <PhotoRow ids={photos.map(({ id }) => id)}>
          <IconButton
            icon="delete-outline"
            label={t('returns.removePhoto')}
            onPress={() => onChange((all) => all.slice(0, -1))}
          />
        </PhotoRow>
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
          onPhoto={add}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Stack>
  );
}
