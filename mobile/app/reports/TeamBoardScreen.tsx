import { useQueryClient } from '@tanstack/react-query';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/components/buttons/IconButton';
import { BehindTarget } from '@/components/dashboard/BehindTarget';
import {
  OverdueReceivables,
  SalesByProduct,
  SalesOverTime,
} from '@/components/dashboard/MoneySections';
import { GapCauses, PerfectStores } from '@/components/dashboard/ShelfSections';
import { TeamToday } from '@/components/dashboard/TeamToday';
import { EmptyState } from '@/components/data/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { Stack } from '@/components/layout/Stack';
import { PeriodChips } from '@/components/reports/PeriodChips';
import { TerritoryChip } from '@/components/reports/ScopeChips';
import { useSession } from '@/context/session';
import { useSyncOnOpen } from '@/hooks/core/useSyncOnOpen';
import { useIsOffline } from '@/hooks/core/useSyncState';
import { useReportFilter } from '@/hooks/reports/useReportFilter';
import { useTeamToday } from '@/hooks/reports/useTeamToday';
import { space } from '@/styles/theme';

const TWO_COLUMNS_FROM = 720;
const TALLEST_PHONE = 1000;

export function TeamBoardScreen(): ReactNode {
  useSyncOnOpen();
  const { t } = useTranslation();
  const { sync } = useSession();
  const client = useQueryClient();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <Screen title={t('dashboard.title')}>
        <EmptyState
          icon="cloud-off"
          title={t('errors.needsConnectionTitle')}
          message={t('errors.noReply')}
          action={{ label: t('common.retry'), onPress: () => sync.syncNow() }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('dashboard.title')}
      actions={
        <IconButton
          icon="refresh"
          label={t('reports.refresh')}
          onPress={() => client.invalidateQueries({ queryKey: ['server'] })}
        />
      }
      fill
    >
      <Board />
    </Screen>
  );
}

/** How things stand now, then how a period went. A tablet has them side by side. */
function Board(): ReactNode {
  const filtering = useReportFilter();
  const { width, height } = useWindowDimensions();
  const isWide = width >= TWO_COLUMNS_FROM;
  const [hasScrolled, setHasScrolled] = useState(false);
  // The last section is by far the server's longest sum, so a glance at the top does not ask for it.
  const mayShowEnd = hasScrolled || isWide || height > TALLEST_PHONE;
  const { filter } = filtering;
  const { territoryId } = filter;
  const flex = isWide ? 1 : undefined;
  const progress = useTeamToday(territoryId);
  const hasReplied = progress.query.isFetched || progress.query.isPlaceholderData;
  // Today's work fills a phone's screen, and the month's sums below would hold it up.
  const mayShowRest = useDeferredValue(hasReplied) || isWide;

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={100}
      onScroll={() => setHasScrolled(true)}
    >
      <View style={[styles.columns, isWide && styles.sideBySide]}>
        <Stack gap="lg" flex={flex}>
          <Stack gap="xs">
            <TerritoryChip {...filtering} />
            <TeamToday {...progress} />
          </Stack>
          {mayShowRest && (
            <>
              <BehindTarget territoryId={territoryId} />
              <GapCauses territoryId={territoryId} />
              <OverdueReceivables territoryId={territoryId} />
            </>
          )}
        </Stack>
        {mayShowRest && (
          <Stack gap="lg" flex={flex}>
            <Stack gap="xs">
              <PeriodChips {...filtering} />
              <SalesOverTime filter={filter} />
            </Stack>
            <PerfectStores filter={filter} />
            {mayShowEnd && <SalesByProduct filter={filter} />}
          </Stack>
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg, paddingTop: space.sm },
  columns: { gap: space.lg },
  sideBySide: { flexDirection: 'row' },
});
