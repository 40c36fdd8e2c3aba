import { StackActions, useNavigation } from '@react-navigation/native';
import { dayCloseSchema } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentTally, unsentProblems } from '@/components/dayClose/DocumentTally';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { PendingScreen } from '@/components/layout/Screen';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useProfile, useSession } from '@/context/session';
import { useLocalQuery } from '@/hooks/core/useLocalQuery';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { usePositionWatch } from '@/hooks/map/usePosition';
import { closeDay, getOpenDay, type OpenDay } from '@/services/entities/dayCloses';
import { listDrafts } from '@/services/entities/orderDrafts';
import { formatMoment } from '@/utils/format';

const schema = dayCloseSchema.pick({ cash: true, cheques: true });

export function CloseDayScreen(): ReactNode {
  usePositionWatch();
  const { t } = useTranslation();
  const query = useLocalQuery(getOpenDay);
  return query.data ? (
    <Declaration day={query.data} />
  ) : (
    <PendingScreen title={t('dayClose.closeMine')} query={query} />
  );
}

function Declaration({ day: { openedAt, documents, cash, cheques } }: { day: OpenDay }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { formatMoney } = useProfile();
  const draftCount = useLocalQuery(listDrafts).data?.length ?? 0;
  const form = useSchemaForm(schema, { cash, cheques });
  return (
    <FormScreen
      title={t('dayClose.closeMine')}
      form={form}
      saveLabel={t('dayClose.declare')}
      onSave={(values) => closeDay(store, values)}
      onSaved={({ id }) => navigation.dispatch(StackActions.replace('DayClose', { id }))}
    >
      <Text color="muted">{t('dayClose.since', { when: formatMoment(openedAt) })}</Text>
      <DocumentTally total={documents.length} problems={unsentProblems(documents)} />
      {draftCount > 0 && (
        <Banner
          tone="info"
          message={t('dayClose.drafts', { count: draftCount })}
          action={{ label: t('sync.review'), onPress: () => navigation.navigate('Orders') }}
        />
      )}
      <NumberField
        control={form.control}
        name="cash"
        label={t('dayClose.cashInHand')}
        hint={t('dayClose.byReceipts', { amount: formatMoney(cash) })}
      />
      <NumberField
        control={form.control}
        name="cheques"
        label={t('dayClose.chequesInHand')}
        hint={t('dayClose.byReceipts', { amount: formatMoney(cheques) })}
      />
    </FormScreen>
  );
}
