import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mayRemoveAttachment } from '@shelfround/domain';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useFileUri } from '@/hooks/media/useFileUri';
import type { FileContent } from '@/services/core/media/heldFiles';
import { findAttachment } from '@/services/entities/attachments';
import { formatMoment } from '@/utils/format';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { QueryState } from '../data/QueryState';
import { FullDialog } from '../dialogs/FullDialog';
import { InlineConfirm } from '../dialogs/InlineConfirm';
import { PhotoEditor } from './PhotoEditor';
import { ZoomableImage } from './ZoomableImage';

/** Without these, photos can only be looked at. */
export type PhotoActions = {
  onAdd?(photo: FileContent): Promise<unknown>;
  onRemove?(id: string): Promise<unknown>;
};

type Props = PhotoActions & { id: string; onEdited?(): void; onClose(): void };

export function PhotoViewer({ id, onAdd, onRemove, onEdited, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { user } = useProfile();
  const file = useFileUri(id);
  const attachment = useLocalQuery(findAttachment, id).data;
  const [mode, setMode] = useState<'viewing' | 'editing' | 'removing'>('viewing');
  const title = attachment ? formatMoment(attachment.createdAt) : t('media.photo');

  async function saveEdit(photo: FileContent): Promise<void> {
    await onAdd?.(photo);
    setMode('viewing');
    onEdited?.();
  }

  async function remove(): Promise<void> {
    await onRemove?.(id);
    onClose();
  }

  return (
    <FullDialog
      title={title}
      onClose={onClose}
      actions={
        onRemove &&
        attachment &&
        mayRemoveAttachment(user, attachment) && (
          <IconButton
            icon="delete-outline"
            label={t('media.removePhoto')}
            onPress={() => setMode('removing')}
          />
        )
      }
      footer={
        mode === 'removing' ? (
          <InlineConfirm
            question={t('media.removeQuestion')}
            action={{ label: t('common.remove'), onPress: remove }}
            onCancel={() => setMode('viewing')}
          />
        ) : (
          onAdd &&
          file.data && (
            <Button icon="edit" label={t('photoEditor.title')} onPress={() => setMode('editing')} />
          )
        )
      }
    >
      {file.data ? (
        <ZoomableImage key={id} uri={file.data} label={title} />
      ) : (
        <QueryState query={file} />
      )}
      {mode === 'editing' && file.data && (
        <PhotoEditor uri={file.data} onSave={saveEdit} onClose={() => setMode('viewing')} />
      )}
    </FullDialog>
  );
}
