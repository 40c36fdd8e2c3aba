import type { StaticScreenProps } from '@react-navigation/native';
import { invoiceSchema, money, text } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CUSTOMERS } from '@/components/dialogs/pickerSources';
import { DayField } from '@/components/form/DayField';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/layout/Stack';
import { useSession } from '@/context/session';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { useToday } from '@/hooks/core/useToday';
import { createInvoice } from '@/services/entities/invoices';

const formSchema = invoiceSchema
  .pick({ customerId: true, paid: true, issueDate: true, dueDate: true })
  .extend({ number: text(64), amount: money.positive() });

export function InvoiceFormScreen({
  route,
}: StaticScreenProps<{ customerId?: string }>): ReactNode {
  const { t } = useTranslation();
  const { store } = useSession();
  const today = useToday();
  const form = useSchemaForm(formSchema, {
    ...route.params,
    number: '',
    paid: 0,
    issueDate: today,
    dueDate: today,
  });
  const { control } = form;
  return (
    <FormScreen
      title={t('invoices.new')}
      form={form}
      onSave={(values) => createInvoice(store, values)}
    >
      <PickerField
        control={control}
        name="customerId"
        label={t('customers.one')}
        source={CUSTOMERS}
      />
      <TextField
        control={control}
        name="number"
        optional
        label={t('invoices.number')}
        hint={t('invoices.numberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Row gap="md" align="flex-start">
        <NumberField flex={1} control={control} name="amount" label={t('invoices.amount')} />
        <NumberField flex={1} control={control} name="paid" label={t('invoices.alreadyPaid')} />
      </Row>
      <DayField control={control} name="issueDate" label={t('invoices.issueDate')} />
      <DayField control={control} name="dueDate" label={t('invoices.dueDate')} />
    </FormScreen>
  );
}
