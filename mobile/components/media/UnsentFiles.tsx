import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { markFile } from '@/services/core/media/heldFiles';
import { removeAttachment } from '@/services/entities/attachments';
import type { HeldFile } from '@/services/tables/attachments';
import { Button } from '../buttons/Button';
import { Card } from '../data/Card';
import { Row } from '../layout/Stack';
import { UnsentPill } from '../sync/UnsentPill';
import { Text } from '../ui/Text';

/** For the sync status: each file that failed, and how many are waiting. */
export function UnsentFiles({ files }: { files: HeldFile[] }): ReactNode {
  const { t } = useTranslation();
  const { store, sync } = useSession();
  const { confirm } = useNotices();

  async function retry({ id }: HeldFile): Promise<void> {
    await markFile(store, id, 'queued');
    await sync.syncNow();
  }

  async function discard({ id, label }: HeldFile): Promise<void> {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      action: t('common.discard'),
      destructive: true,
    };
    if (await confirm(question)) await removeAttachment(store, id, label);
  }

  const failed = files.filter(({ status }) => status === 'failed');
  const count = files.length - failed.length;
  return (
    <>
      {failed.map((file) => (
        <Card
          key={file.id}
          title={t('media.notSent')}
          pill={<UnsentPill state="failed" />}
          lines={[{ icon: 'attach-file', text: file.label }]}
        >
          <Text variant="small" color="danger">
            {file.message}
          </Text>
          <Row>
            <Button
              flex={1}
              kind="danger"
              label={t('common.discard')}
              onPress={() => discard(file)}
            />
            <Button flex={1} kind="secondary" label={t('sync.retry')} onPress={() => retry(file)} />
          </Row>
        </Card>
      ))}
      {count > 0 && (
        <Card title={t('media.waiting', { count })} pill={<UnsentPill state="queued" />} />
      )}
    </>
  );
}
