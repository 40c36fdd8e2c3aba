import type { VisitStatus } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/context/notices';
import { useSession } from '@/context/session';
import { entityName } from '@/locales/entityName';
import { describeRefusal } from '@/services/core/errors';
import { discardOp, mayDiscard, retryOp } from '@/services/core/outbox/status';
import type { OutboxOp } from '@/services/tables/sync';
import { formatMoment } from '@/utils/format';
import { Button } from '../buttons/Button';
import { Card } from '../data/Card';
import { Row, Stack } from '../layout/Stack';
import { Text } from '../ui/Text';
import { UnsentPill } from './UnsentPill';

export function UnsentOpCard({ op }: { op: OutboxOp }): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const { confirm } = useNotices();
  const hasFailed = op.status === 'failed';
  // A check-in is sent as a create, so a visit's op is named for the status that it brings.
  const visitStatus = op.entity === 'visit' && (op.payload.status as VisitStatus | undefined);

  async function discard(): Promise<void> {
    const question = {
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      action: t('common.discard'),
      destructive: true,
    };
    if (await confirm(question)) await discardOp(store, op.id);
  }

  return (
    <Card
      title={
        visitStatus
          ? t(`visits.changes.${visitStatus}`)
          : t(`sync.ops.${op.op}`, { entity: entityName(op.entity) })
      }
      pill={<UnsentPill state={hasFailed ? 'failed' : 'queued'} />}
      lines={[
        { icon: 'description', text: op.label },
        { icon: 'schedule', text: formatMoment(op.createdAt) },
        {
          icon: 'replay',
          text: !hasFailed && op.attempts > 0 ? t('sync.attempts', { count: op.attempts }) : null,
        },
      ]}
    >
      {hasFailed && (
        <Stack>
          <Text variant="small" color="danger">
            {describeRefusal(op)}
          </Text>
          <Row>
            {mayDiscard(op) && (
              <Button flex={1} kind="danger" label={t('common.discard')} onPress={discard} />
            )}
            <Button
              flex={2}
              kind="secondary"
              label={t('sync.retry')}
              onPress={() => retryOp(store, op.id)}
            />
          </Row>
        </Stack>
      )}
    </Card>
  );
}
