import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { PAYMENT_METHODS, tenderSchema, type Tender } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/data/EmptyState';
import { Item } from '@/components/data/Item';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DayField } from '@/components/form/DayField';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberInput } from '@/components/form/NumberInput';
import { TextField } from '@/components/form/TextField';
import { Panel } from '@/components/layout/Panel';
import { PendingScreen, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { InvoiceShare } from '@/components/payments/InvoiceShare';
import { useProfile, useSession } from '@/context/session';
import { useOpeningQuery } from '@/hooks/core/useLocalQuery';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useToday } from '@/hooks/core/useToday';
import { useDocumentFix } from '@/hooks/map/usePosition';
import { useCollection } from '@/hooks/payments/useCollection';
import { collect } from '@/services/entities/payments';
import { getDebts, type Debts } from '@/services/entities/receivables';

export function CollectionScreen({
  route,
}: StaticScreenProps<{ customerId: string; invoiceId?: string }>): ReactNode {
  useDocumentFix();
  const { customerId, invoiceId } = route.params;
  const { t } = useTranslation();
  const { company } = useProfile();
  // The sum must not change under a rep who is counting the notes. Saving checks it afresh.
  const query = useOpeningQuery(getDebts, customerId);
  const debts = query.data;
  if (!debts) return <PendingScreen title={t('payments.one')} query={query} />;
  if (debts.invoices.length > 0 || company.invoicing === 'erp')
    return <CollectionForm debts={debts} invoiceId={invoiceId} />;
  return (
    <Screen title={debts.customerName}>
      <EmptyState
        icon="price-check"
        title={t('invoices.noneOpen')}
        message={t('payments.nothingOwed')}
      />
    </Screen>
  );
}

function CollectionForm({
  debts,
  invoiceId,
}: {
  debts: Debts;
  invoiceId: string | undefined;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { formatMoney, company } = useProfile();
  const plan = useCollection(debts, invoiceId);
  const form = useSchemaForm(tenderSchema, {
    method: 'cash',
    chequeNumber: '',
    chequeDate: useToday(),
  } as Tender);
  const { control } = form;
  const isCheque = useWatch({ control, name: 'method' }) === 'cheque';
  const { shares, fromCredit, total, isValid } = plan;

  function saveLabel(): string {
    if (!isValid) return t('payments.collect');
    return total
      ? t('payments.collectSum', { amount: formatMoney(total) })
      : t('payments.payFromCredit');
  }

  return (
    <FormScreen
      title={debts.customerName}
      form={form}
      saveLabel={saveLabel()}
      canSave={isValid}
      onSave={(tender) =>
        collect(store, { customerId: debts.customerId, tender, shares, fromCredit })
      }
      onSaved={(id) =>
        navigation.dispatch(
          id ? StackActions.replace('CollectionDetail', { id, isNew: true }) : StackActions.pop(),
        )
      }
    >
      <Field
        label={t('payments.received')}
        error={plan.error}
        hint={plan.isOnAccount ? t('payments.onAccountHint') : undefined}
      >
        <NumberInput
          aria-label={t('payments.received')}
          icon="payments"
          selectTextOnFocus
          decimals={company.digits}
          invalid={Boolean(plan.error)}
          value={total}
          onChange={plan.setTotal}
        />
      </Field>
      <ChoiceField
        control={control}
        name="method"
        label={t('payments.method')}
        choices={PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) }))}
      />
      {isCheque && (
        <TextField
          control={control}
          name="chequeNumber"
          label={t('payments.chequeNumber')}
          autoCorrect={false}
        />
      )}
      {isCheque && (
        <DayField control={control} name="chequeDate" label={t('payments.chequeDate')} />
      )}
      {plan.rows.length > 0 && (
        <Section title={t('invoices.open')}>
          <Panel>
            {debts.unusedCredit > 0 && (
              <Item
                checked={plan.usesCredit}
                title={t('payments.useCredit', { amount: formatMoney(debts.unusedCredit) })}
                onPress={() => plan.setUsesCredit(!plan.usesCredit)}
              />
            )}
            {plan.rows.map((row) => (
              <InvoiceShare key={row.invoice.id} row={row} plan={plan} />
            ))}
          </Panel>
        </Section>
      )}
    </FormScreen>
  );
}
