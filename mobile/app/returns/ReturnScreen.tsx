import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { RETURN_REASONS } from '@shelfround/domain';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PRODUCTS, type Named, type PickerSource } from '@/components/dialogs/pickerSources';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { PickerField, RecordSelect } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { NewPhotos, type NewPhoto } from '@/components/returns/NewPhotos';
import { ProductScanner, ScanButton } from '@/components/scanning/ProductScanner';
import { Banner } from '@/components/ui/Banner';
import { useProfile, useSession } from '@/context/session';
import { useDocumentFix } from '@/hooks/map/usePosition';
import { useReturnForm } from '@/hooks/returns/useReturnForm';
import { useProductScanner } from '@/hooks/scanning/useProductScanner';
import { findInvoice, type InvoiceSummary } from '@/services/entities/invoices';
import { listReturnInvoices, takeReturn } from '@/services/entities/returns';
import { formatDate } from '@/utils/format';

const INVOICES: PickerSource<InvoiceSummary & Named> = {
  icon: 'request-quote',
  list: listReturnInvoices,
  find: (store, id) =>
    findInvoice(store, id).then((invoice) => invoice && { id, name: invoice.number }),
  subtitle: ({ issueDate, dueDate }) => formatDate(issueDate ?? dueDate),
};

export function ReturnScreen({
  route,
}: StaticScreenProps<{ customerId: string; invoiceId?: string }>): ReactNode {
  useDocumentFix();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { formatMoney } = useProfile();
  const { form, productId, returnable, isTooMany, value, chooseProduct } = useReturnForm(
    route.params,
  );
  const [photos, setPhotos] = useState<NewPhoto[]>([]);
  const scanner = useProductScanner(({ id }) => chooseProduct(id));
  const { control } = form;
  const { errors } = useFormState({ control });
  const limit = returnable === null ? undefined : t('returns.returnable', { count: returnable });

  return (
    <ProductScanner scanner={scanner}>
      <FormScreen
        title={t('returns.take')}
        form={form}
        canSave={!isTooMany}
        saveLabel={
          value === null ? undefined : t('returns.saveFor', { amount: formatMoney(value) })
        }
        onSave={(values) => takeReturn(store, values, photos)}
        onSaved={({ id }) =>
          navigation.dispatch(StackActions.replace('ReturnDetail', { id, isNew: true }))
        }
      >
        <RecordSelect
          label={t('returns.product')}
          source={PRODUCTS}
          end={<ScanButton scanner={scanner} kind="plain" />}
          value={productId ?? null}
          error={errors.productId?.message}
          onChange={(id) => id && chooseProduct(id)}
        />
        <NumberField
          control={control}
          name="qty"
          keypad="whole"
          label={t('returns.quantity')}
          hint={isTooMany ? undefined : limit}
        />
        {isTooMany && limit ? <Banner tone="danger" message={limit} /> : null}
        <ChoiceField
          control={control}
          name="reason"
          label={t('returns.reason')}
          choices={RETURN_REASONS.map((reason) => ({
            value: reason,
            label: t(`returns.reasons.${reason}`),
          }))}
        />
        <PickerField
          control={control}
          name="invoiceId"
          optional
          label={t('invoices.one')}
          source={{ ...INVOICES, filter: { customerId: route.params.customerId, productId } }}
        />
        <NewPhotos photos={photos} onChange={setPhotos} />
        <TextField control={control} name="note" optional multiline label={t('orders.note')} />
      </FormScreen>
    </ProductScanner>
  );
}
