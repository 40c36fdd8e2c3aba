import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { isOffice, type Customer } from '@shelfround/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactFields } from '@/components/customers/ContactFields';
import { PinFields } from '@/components/customers/PinFields';
import { ScheduleFields } from '@/components/customers/ScheduleFields';
import { ASSORTMENTS, TERRITORIES } from '@/components/dialogs/pickerSources';
import { FormScreen } from '@/components/form/FormScreen';
import { NumberField } from '@/components/form/NumberField';
import { PickerField } from '@/components/form/PickerField';
import { TextField } from '@/components/form/TextField';
import { WithRecord } from '@/components/form/WithRecord';
import { useProfile, useSession } from '@/context/session';
import { useCustomerForm } from '@/hooks/customers/useCustomerForm';
import {
  createCustomer,
  deleteCustomer,
  findCustomer,
  updateCustomer,
} from '@/services/entities/customers';

export function CustomerFormScreen({
  route,
}: StaticScreenProps<{ id: string } | undefined>): ReactNode {
  return (
    <WithRecord id={route.params?.id} find={findCustomer}>
      {(customer) => <CustomerForm customer={customer} />}
    </WithRecord>
  );
}

function CustomerForm({ customer }: { customer: Customer | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { user } = useProfile();
  const form = useCustomerForm(customer);
  const { control } = form;
  const addTerritory = {
    label: t('territories.add'),
    onPress: () => navigation.navigate('TerritoryForm'),
  };
  return (
    <FormScreen
      title={t(customer ? 'customers.edit' : 'customers.new')}
      form={form}
      onSave={(values, changes) =>
        customer ? updateCustomer(store, customer.id, changes) : createCustomer(store, values)
      }
      onSaved={
        customer
          ? undefined
          : ({ id }) => navigation.dispatch(StackActions.replace('Customer', { id }))
      }
      deletion={
        customer && {
          name: customer.name,
          message: t('customers.deleteMessage'),
          onDelete: () => deleteCustomer(store, customer),
          onDeleted: () => navigation.dispatch(StackActions.popToTop()),
        }
      }
    >
      <TextField control={control} name="name" label={t('customers.name')} autoCapitalize="words" />
      <TextField control={control} name="address" label={t('customers.address')} optional />
      <PinFields form={form} isNew={!customer} />
      <PickerField
        control={control}
        name="territoryId"
        label={t('customers.territory')}
        source={TERRITORIES}
        create={isOffice(user) ? addTerritory : undefined}
      />
      <TextField
        control={control}
        name="code"
        label={t('customers.code')}
        autoCapitalize="characters"
        optional={!customer}
        hint={customer ? undefined : t('customers.codeHint')}
      />
      {isOffice(user) && (
        <>
          <PickerField
            control={control}
            name="assortmentId"
            label={t('assortments.one')}
            source={ASSORTMENTS}
            optional
          />
          <NumberField
            control={control}
            name="creditLimit"
            label={t('customers.creditLimit')}
            hint={t('customers.creditLimitHint')}
            optional
          />
          <NumberField
            control={control}
            name="paymentTermsDays"
            label={t('customers.terms')}
            keypad="whole"
          />
        </>
      )}
      <ScheduleFields control={control} />
      <ContactFields control={control} />
    </FormScreen>
  );
}
