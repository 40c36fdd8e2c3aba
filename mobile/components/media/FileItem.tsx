import { mayRemoveAttachment } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@/context/device';
import { useNotices } from '@/context/notices';
import { useProfile, useSession } from '@/context/session';
import { openFile } from '@/services/core/media/transfer';
import type { ShownAttachment } from '@/services/entities/attachments';
import { formatMoment } from '@/utils/format';
import { IconButton } from '../buttons/IconButton';
import { Item } from '../data/Item';
import { Row, Stack } from '../layout/Stack';
import { UploadPill } from './Thumbnail';

type Props = { attachment: ShownAttachment; onRemove?(id: string): Promise<unknown> };

/** An attachment that is not a photo. */
export function FileItem({ attachment, onRemove }: Props): ReactNode {
  const { t } = useTranslation();
  const { share } = useDevice();
  const { store, api } = useSession();
  const { user } = useProfile();
  const { confirm } = useNotices();
  const { id, mime, state, createdAt } = attachment;
  const name = attachment.name || t('media.file');

  async function handOn(): Promise<void> {
    const file = await openFile(store, api, id);
    if (file) await share({ uri: file.uri, name, mime });
  }

  async function remove(): Promise<void> {
    const question = {
      title: t('common.deleteTitle', { name }),
      message: t('media.removeFileMessage'),
      action: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) await onRemove?.(id);
  }

  return (
    <Row gap="xs">
      <Stack flex={1}>
        <Item
          icon={mime === 'application/pdf' ? 'picture-as-pdf' : 'description'}
          title={name}
          subtitle={formatMoment(createdAt)}
          end={<UploadPill state={state} />}
          onPress={handOn}
        />
      </Stack>
      {onRemove && mayRemoveAttachment(user, attachment) && (
        <IconButton
          icon="delete-outline"
          label={t('media.removeFile', { name })}
          onPress={remove}
        />
      )}
    </Row>
  );
}
