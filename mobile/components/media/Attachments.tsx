import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { fileFromStorage, takeFromGallery } from '@/services/core/media/intake';
import {
  attachFile,
  listAttachments,
  removeAttachment,
  type NewFile,
  type Owner,
} from '@/services/entities/attachments';
import { Button } from '../buttons/Button';
import { GALLERY_LIMIT, PhotoCamera } from '../camera/PhotoCamera';
import { Section } from '../layout/Section';
import { Row } from '../layout/Stack';
import { FileList } from './FileList';

type Props = { owner: Owner; readOnly?: boolean; photosOnly?: boolean };

/** A record's photos and files, with the three ways to add one. */
export function Attachments({ owner, readOnly, photosOnly }: Props): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { store } = useSession();
  const all = useLocalQuery(listAttachments, owner.type, owner.id).data ?? [];
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  if (readOnly && all.length === 0) return null;

  const add = async (file: NewFile | null): Promise<unknown> =>
    file && attachFile(store, owner, file);
  const actions = readOnly
    ? {}
    : { onAdd: add, onRemove: (id: string) => removeAttachment(store, id, owner.label) };

  return (
    <Section title={t('media.title')}>
      <FileList files={all} {...actions} />
      {!readOnly && (
        <Row>
          <Button
            flex={1}
            kind="secondary"
            label={t('media.camera')}
            onPress={() => setIsCameraOpen(true)}
          />
          <Button
            flex={1}
            kind="secondary"
            label={t('media.gallery')}
            onPress={() => takeFromGallery(device, GALLERY_LIMIT, add)}
          />
          {!photosOnly && (
            <Button
              flex={1}
              kind="secondary"
              label={t('media.file')}
              onPress={() => fileFromStorage(device).then(add)}
            />
          )}
        </Row>
      )}
      {isCameraOpen && (
        <PhotoCamera title={owner.label} onPhoto={add} onClose={() => setIsCameraOpen(false)} />
      )}
    </Section>
  );
}
