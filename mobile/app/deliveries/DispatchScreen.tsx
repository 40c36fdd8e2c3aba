import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/buttons/Button';
import { IconButton } from '@/components/buttons/IconButton';
import { Item } from '@/components/data/Item';
import { ListScreen } from '@/components/data/ListScreen';
import { AssignSheet } from '@/components/deliveries/AssignSheet';
import { Panel } from '@/components/layout/Panel';
import { Row, Stack } from '@/components/layout/Stack';
import { Chips } from '@/components/ui/Chips';
import { Pill } from '@/components/ui/Pill';
import { useNotices } from '@/context/notices';
import { useProfile, useSession } from '@/context/session';
import { useList } from '@/hooks/core/useList';
import { useSteadyQuery } from '@/hooks/core/useLocalQuery';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import {
  decideOrders,
  DISPATCH_STAGES,
  listDispatch,
  type DispatchStage,
} from '@/services/entities/dispatch';
import { formatWeekday } from '@/utils/format';

export function DispatchScreen(): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { formatMoney } = useProfile();
  const { confirm } = useNotices();
  const [stage, setStage] = useState<DispatchStage>('toConfirm');
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const [isAssigning, setIsAssigning] = useState(false);
  const list = useList(listDispatch, { stage });
  // Read afresh, so that an order which has moved on meanwhile drops out of the choice.
  const chosen = useSteadyQuery(listDispatch, { stage, ids: tickedIds }).data ?? [];

  function show(next: DispatchStage, ids: string[] = []): void {
    setStage(next);
    setTickedIds(ids);
    setIsAssigning(false);
  }

  async function tickAll(): Promise<void> {
    setTickedIds((await listDispatch(store, { stage, search: list.search })).map(({ id }) => id));
  }

  async function confirmChosen(): Promise<void> {
    await decideOrders(store, tickedIds, 'confirmed');
    show('toAssign', tickedIds);
  }

  async function cancelChosen(): Promise<void> {
    const question = {
      title: t('dispatch.cancelTitle', { count: chosen.length }),
      message: t('dispatch.cancelMessage'),
      action: t('dispatch.cancel'),
      cancel: t('dispatch.keep'),
      destructive: true,
    };
    if (await confirm(question)) await decideOrders(store, tickedIds, 'cancelled');
  }

  const isNone = chosen.length === 0;
  const main = stage === 'toConfirm' ? confirmChosen : () => setIsAssigning(true);
  return (
    <>
      <ListScreen
        title={t('dispatch.title')}
        actions={
          isNone ? (
            <IconButton icon="done-all" label={t('dispatch.tickAll')} onPress={tickAll} />
          ) : (
            <IconButton
              icon="remove-done"
              label={t('dispatch.tickNone')}
              onPress={() => setTickedIds([])}
            />
          )
        }
        list={list}
        searchLabel={t('dispatch.search')}
        filters={
          <Chips
            value={stage}
            onChange={(next) => show(next)}
            choices={DISPATCH_STAGES.map((value) => ({
              value,
              label: t(`dispatch.stages.${value}.name`),
            }))}
          />
        }
        empty={{
          icon: 'local-shipping',
          title: t(`dispatch.stages.${stage}.empty`),
          message: t(`dispatch.stages.${stage}.hint`),
        }}
        renderItem={({ id, customerName, number, total, flags, driverName, deliveryDate }) => (
          <Panel>
            <Row>
              <Stack flex={1}>
                <Item
                  title={customerName}
                  subtitle={[
                    [number, formatMoney(total)].filter(Boolean).join(' · '),
                    deliveryDate && `${driverName} · ${formatWeekday(deliveryDate)}`,
                  ]
                    .filter(Boolean)
                    .join('\n')}
                  end={
                    stage === 'toConfirm' &&
                    flags.length > 0 && <Pill tone="warning" label={t('dispatch.flagged')} />
                  }
                  checked={tickedIds.includes(id)}
                  onPress={() =>
                    setTickedIds(
                      tickedIds.includes(id)
                        ? tickedIds.filter((other) => other !== id)
                        : [...tickedIds, id],
                    )
                  }
                />
              </Stack>
              <IconButton
                icon="chevron-right"
                label={t('dispatch.open')}
                onPress={() => navigation.navigate('OrderDetail', { id })}
              />
            </Row>
          </Panel>
        )}
        footer={
          <Row gap="md">
            <Button
              flex={1}
              kind="danger"
              label={t('dispatch.cancel')}
              disabled={isNone}
              onPress={cancelChosen}
            />
            <Button
              flex={1.4}
              label={t(`dispatch.stages.${stage}.action`, { total: chosen.length })}
              disabled={isNone}
              onPress={main}
            />
          </Row>
        }
      />
      {isAssigning && (
        <AssignSheet
          chosen={chosen}
          onDone={() => show('assigned')}
          onClose={() => setIsAssigning(false)}
        />
      )}
    </>
  );
}
