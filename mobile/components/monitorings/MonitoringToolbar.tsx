import { SELLERS } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { create, useStore } from 'zustand';
import { useProfile } from '@/context/session';
import type { ProductFilter } from '@/hooks/assortments/useProductFilter';
import { ProductFilterBar } from '../assortments/ProductFilterBar';
import { IconButton } from '../buttons/IconButton';
import { Picker } from '../dialogs/Picker';
import { usersWith, type Named } from '../dialogs/pickerSources';
import { Row, Stack } from '../layout/Stack';
import { Chip } from '../ui/Chips';
import { Pill } from '../ui/Pill';
import { StepProgress, StepToolbar } from '../visits/StepToolbar';
import { useAnswering } from './answering';

/** It stays as the user left it, from one monitoring to the next. */
const useIsCollapsed = create(() => false);

type UserProps = { lastBy: Named | undefined; onLastBy(user: Named | undefined): void };
type Props = UserProps & { filter: ProductFilter; children: ReactNode };

export function MonitoringToolbar({ filter, children, ...whose }: Props): ReactNode {
  const { t } = useTranslation();
  const isCollapsed = useIsCollapsed();
  const product = useAnswering().sheet.layout.cells.find((cell) => cell.product)?.product;
  return (
    <StepToolbar>
      <Progress>
        {isCollapsed && Boolean(filter.search || filter.status) && (
          <Pill tone="warning" label={t('monitorings.filtered')} />
        )}
        <IconButton
          icon={isCollapsed ? 'expand-more' : 'expand-less'}
          label={t(isCollapsed ? 'monitorings.showTools' : 'monitorings.hideTools')}
          onPress={() => useIsCollapsed.setState(!isCollapsed)}
        />
      </Progress>
      {!isCollapsed && (
        <>
          {product && <ProductFilterBar filter={filter} hasAssortment={Boolean(product.status)} />}
          <LastAnswersSwitch {...whose} />
          {children}
        </>
      )}
    </StepToolbar>
  );
}

function Progress({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { sheet } = useAnswering();
  const done = useStore(sheet.entries, () => sheet.countAnswered());
  const total = sheet.layout.cells.length;
  return (
    <StepProgress
      label={t('monitorings.progress', { done, total })}
      share={done / total}
      end={children}
    />
  );
}

function LastAnswersSwitch({ lastBy, onLastBy }: UserProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useProfile();
  const [isChoosing, setIsChoosing] = useState(false);
  const isMine = lastBy?.id === user.id;
  return (
    <Row gap="xs">
      <Chip
        role="checkbox"
        icon="history"
        label={t('monitorings.lastAnswers')}
        selected={Boolean(lastBy)}
        onPress={() => onLastBy(lastBy ? undefined : user)}
      />
      {lastBy && (
        <>
          <Chip
            role="radio"
            label={t('monitorings.mine')}
            selected={isMine}
            onPress={() => onLastBy(user)}
          />
          <Stack style={styles.shrink}>
            <Chip
              role="radio"
              label={isMine ? t('monitorings.otherUser') : lastBy.name}
              selected={!isMine}
              onPress={() => setIsChoosing(true)}
            />
          </Stack>
        </>
      )}
      {isChoosing && (
        <Picker
          title={t('monitorings.lastAnswers')}
          source={usersWith(SELLERS)}
          onPick={onLastBy}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
