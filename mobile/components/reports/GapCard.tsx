import { useNavigation } from '@react-navigation/native';
import type { ShelfGap } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { gapTaskId, makeGapTask } from '@/services/entities/shelfGaps';
import { findTeamTask } from '@/services/entities/teamTasks';
import { space } from '@/styles/theme';
import { formatShortDay } from '@/utils/format';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Card } from '../data/Card';
import { Row } from '../layout/Stack';
import { Pill } from '../ui/Pill';

export function GapCard({ gap }: { gap: ShelfGap }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const task = useLocalQuery(findTeamTask, gapTaskId(gap)).data;
  const { order } = gap;
  return (
    <Card
      title={gap.productName}
      pill={<Pill tone="warning" label={t(`gaps.causes.${gap.cause}`)} />}
      lines={[
        { icon: 'storefront', text: gap.customerName },
        {
          icon: 'visibility',
          text: t('gaps.seen', { day: formatShortDay(gap.at), name: gap.userName }),
        },
        {
          icon: 'local-shipping',
          text:
            order &&
            t(order.delivered === null ? 'gaps.ordered' : 'gaps.delivered', {
              ordered: order.ordered,
              delivered: order.delivered ?? 0,
              day: formatShortDay(order.at),
            }),
        },
      ]}
    >
      <Row gap="xs" style={styles.actions}>
        {task?.status === 'open' ? (
          <Button
            flex={1}
            kind="neutral"
            icon="check"
            label={t('gaps.taskMade', { name: task.assigneeName ?? gap.fixerName })}
            onPress={() => navigation.navigate('Task', { id: task.id })}
          />
        ) : (
          <Button
            flex={1}
            kind="secondary"
            label={t('gaps.makeTask', { name: gap.fixerName })}
            onPress={() => makeGapTask(store, gap)}
          />
        )}
        {order && (
          <IconButton
            icon="receipt-long"
            label={t('orders.one')}
            onPress={() => navigation.navigate('OrderDetail', { id: order.id })}
          />
        )}
        <IconButton
          icon="rate-review"
          label={t('review.title')}
          onPress={() => navigation.navigate('VisitReview', { id: gap.visitId })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginTop: space.xs } });
