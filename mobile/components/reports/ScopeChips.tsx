import { isOffice } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useProfile } from '@/context/session';
import type { Filtering } from '@/hooks/reports/useReportFilter';
import { space } from '@/styles/theme';
import { SELLING_COLLEAGUES, TERRITORIES } from '../dialogs/pickerSources';
import { FilterChip } from './FilterChip';

export function TerritoryChip({ filter, change }: Filtering): ReactNode {
  const { t } = useTranslation();
  return (
    <FilterChip
      title={t('customers.territory')}
      allLabel={t('customers.allTerritories')}
      source={TERRITORIES}
      id={filter.territoryId}
      onChange={(territoryId) => change({ territoryId })}
    />
  );
}

/** Whose work a report shows, after any chips of its own. Field users see only theirs. */
export function ScopeChips({
  children,
  ...filtering
}: Filtering & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (!isOffice(useProfile().user)) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {children}
      <FilterChip
        title={t('reports.person')}
        allLabel={t('reports.everyone')}
        source={SELLING_COLLEAGUES}
        id={filtering.filter.userId}
        onChange={(userId) => filtering.change({ userId })}
      />
      <TerritoryChip {...filtering} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: space.sm } });
