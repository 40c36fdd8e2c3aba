import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { mayRemoveAttachment } from '@shelfround/domain';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useFileUri } from '@/hooks/media/useFileUri';
import type { FileContent } from '@/services/core/media/heldFiles';
import { findAttachment } from '@/services/entities/attachments';
import { formatMoment } from '@/utils/format';
import { IconButton } from '../buttons/IconButton';
import { QueryState } from '../data/QueryState';
import { FullDialog } from '../dialogs/FullDialog';
import { InlineConfirm } from '../dialogs/InlineConfirm';
import { ZoomableImage } from './ZoomableImage';

/** Without these, photos can only be looked at. */
export type PhotoActions = {
  onAdd?(photo: FileContent): Promise<unknown>;
  onRemove?(id: string): Promise<unknown>;
};

type Props = PhotoActions & { id: string; onClose(): void };

export function PhotoViewer({ id, onRemove, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { user } = useProfile();
  const file = useFileUri(id);
  const attachment = useLocalQuery(findAttachment, id).data;
  const [mode, setMode] = useState<'viewing' | 'editing' | 'removing'>('viewing');
  const title = attachment ? formatMoment(attachment.createdAt) : t('media.photo');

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
        ) : null
      }
    >
      {file.data ? <ZoomableImage uri={file.data} label={title} /> : <QueryState query={file} />}
    </FullDialog>
  );
}
