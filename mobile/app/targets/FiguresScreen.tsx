import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isOffice, monthOf } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/buttons/IconButton';
import { Screen } from '@/components/layout/Screen';
import { PhoneFigures, ServerFigures } from '@/components/targets/FigureList';
import { MonthSwitcher } from '@/components/targets/MonthSwitcher';
import { useProfile } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useCompanyToday } from '@/hooks/reports/useCompanyToday';
import { findUser } from '@/services/entities/users';

/** One person's targets and KPIs for a month. */
export function FiguresScreen({
  route,
}: StaticScreenProps<{ userId: string; month: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const thisMonth = monthOf(useCompanyToday());
  const userId = route.params?.userId ?? user.id;
  const [month, setMonth] = useState(route.params?.month ?? thisMonth);
  const name = useLocalQuery(findUser, userId).data?.name ?? '';
  // Only a rep's phone holds all that the figures need, and not for past months.
  const Figures = user.role === 'rep' && month >= thisMonth ? PhoneFigures : ServerFigures;
  return (
    <Screen
      title={userId === user.id ? t('kpis.title') : name}
      actions={
        isOffice(user) && (
          <IconButton
            icon="add"
            label={t('targets.new')}
            onPress={() => navigation.navigate('TargetForm', { month, userId })}
          />
        )
      }
    >
      <MonthSwitcher month={month} onChange={setMonth} />
      <Figures key={month} userId={userId} month={month} />
    </Screen>
  );
}
